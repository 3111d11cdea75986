import { strFromU8, strToU8 } from 'fflate';

import type { FileStore } from '../../device/types';
import type { Inspection } from '../../domain/inspection';
import { parseStoredValue, serializeStoredValue } from './storedValue';

const DIRECTORY = 'recovery';
const FILE_NAME_PATTERN = /^([\w-]+)\.(\d+)\.json$/;

/**
 * A file copy of each inspection that has photos or changes on this phone, because AsyncStorage
 * deletes its database when it cannot open it.
 *
 * Overwriting a file is not atomic, so each `localRevision` gets its own.
 */
export class RecoveryRecords {
  private readonly revisionsById = new Map<string, number[]>();

  constructor(private readonly files: FileStore) {}

  /** Returns the records that are newer than their copy in `cached`, and whether any is unreadable. */
  async loadNewerRecords(
    cached: ReadonlyMap<string, Inspection>,
  ): Promise<{ records: Inspection[]; hasUnreadableRecord: boolean }> {
    const candidates = [];
    for (const fileName of await this.files.listFileNames(DIRECTORY)) {
      const [, id, revisionText] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (!id) continue;
      const revision = Number(revisionText);
      this.revisionsById.set(id, [...(this.revisionsById.get(id) ?? []), revision]);
      if (revision <= (cached.get(id)?.localRevision ?? 0)) continue;
      const bytes = await this.files.readFile(getPath(id, revision));
      candidates.push(parseStoredValue<Inspection>(bytes && strFromU8(bytes)));
    }
    const records = candidates
      .filter((record) => record !== null)
      .sort((first, second) => first.localRevision - second.localRevision);
    return { records, hasUnreadableRecord: records.length < candidates.length };
  }

  async writeRecord(inspection: Inspection): Promise<void> {
    const { id, localRevision } = inspection;
    await this.files.writeFile(
      getPath(id, localRevision),
      strToU8(serializeStoredValue(inspection)),
    );
    await this.deleteRecords(id, localRevision);
    this.revisionsById.set(id, [localRevision]);
  }

  async deleteRecords(id: string, keptRevision?: number): Promise<void> {
    for (const revision of this.revisionsById.get(id) ?? []) {
      if (revision !== keptRevision) await this.files.deleteFile(getPath(id, revision));
    }
    this.revisionsById.delete(id);
  }
}

function getPath(id: string, localRevision: number): string {
  return `${DIRECTORY}/${id}.${localRevision}.json`;
}
