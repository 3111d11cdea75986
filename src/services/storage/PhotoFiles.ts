import type { HeadlessDevice } from '../../device/types';
import type { Photo } from '../../domain/inspection';
import type { Picture } from '../../domain/inspectionChanges';
import { generateId } from '../generateId';

const DIRECTORY = 'photos';

/** The JPEG files on the phone. Each is written once, under its photo's ID. */
export class PhotoFiles {
  constructor(private readonly device: Pick<HeadlessDevice, 'files' | 'crypto'>) {}

  async savePicture(bytes: Uint8Array, takenAt: string): Promise<Picture> {
    const id = generateId(this.device.crypto);
    const localPath = `${DIRECTORY}/${id}.jpg`;
    await this.device.files.writeFile(localPath, bytes);
    return {
      id,
      localPath,
      takenAt,
      byteCount: bytes.length,
      sha256: await this.computeSha256(bytes),
    };
  }

  /** A quick check, without reading the file. */
  hasExpectedSize({ localPath, byteCount }: Photo): boolean {
    return localPath !== null && this.device.files.getByteCount(localPath) === byteCount;
  }

  /** Resolves to null when the photo's file is missing or corrupt. */
  async readIntactFile({ localPath, sha256 }: Photo): Promise<Uint8Array | null> {
    const bytes = localPath === null ? null : await this.device.files.readFile(localPath);
    return bytes && (await this.computeSha256(bytes)) === sha256 ? bytes : null;
  }

  async measureUsedByteCount(): Promise<number> {
    const paths = await this.listPaths();
    return paths.reduce((total, path) => total + (this.device.files.getByteCount(path) ?? 0), 0);
  }

  /** Never rejects: a file that remains is unreferenced, and the next start deletes it. */
  async deleteFiles(paths: string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.device.files.deleteFile(path)));
  }

  async deleteFilesExcept(referencedPaths: string[]): Promise<void> {
    const referenced = new Set(referencedPaths);
    await this.deleteFiles((await this.listPaths()).filter((path) => !referenced.has(path)));
  }

  private async listPaths(): Promise<string[]> {
    return (await this.device.files.listFileNames(DIRECTORY)).map((name) => `${DIRECTORY}/${name}`);
  }

  private async computeSha256(bytes: Uint8Array): Promise<string> {
    const digest = new Uint8Array(await this.device.crypto.computeSha256(bytes));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }
}
