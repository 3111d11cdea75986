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
  private readonly revisionsById = new Map<string, Set<number>>();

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
      this.addRevision(id, revision);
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
    this.addRevision(id, localRevision);
    await this.deleteRecords(id, localRevision);
  }

  /** Never rejects: the next call tries a remaining record again. */
  async deleteRecords(id: string, keptRevision?: number): Promise<void> {
    const revisions = this.revisionsById.get(id) ?? new Set();
    await Promise.allSettled(
      [...revisions]
        .filter((revision) => revision !== keptRevision)
        .map(async (revision) => {
          await this.files.deleteFile(getPath(id, revision));
          revisions.delete(revision);
        }),
    );
  }

  private addRevision(id: string, revision: number): void {
    this.revisionsById.set(id, (this.revisionsById.get(id) ?? new Set<number>()).add(revision));
  }
}

function getPath(id: string, localRevision: number): string {
  return `${DIRECTORY}/${id}.${localRevision}.json`;
}
