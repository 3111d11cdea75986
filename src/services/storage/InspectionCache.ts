import type { KeyValueStore } from '../../device/types';
import type { Inspection } from '../../domain/inspection';
import { parseStoredValue, serializeStoredValue } from './storedValue';

const INSPECTION_PREFIX = 'inspection:';
const CURSOR_PREFIX = 'log-cursor:';

/** How far the cache has followed one station's log. */
export interface LogCursor {
  changeCursor: number;
  /** Where the first download of the newest inspections continues; null once it is complete. */
  backfill: { beforeId: string; loadedCount: number } | null;
}

/**
 * Inspections in AsyncStorage, one key each, since Android cannot read a value above 2 MB.
 *
 * The server or a recovery record can supply every value again, so no method rejects: on a full disk
 * the queue must keep running.
 */
export class InspectionCache {
  private readonly storedIds = new Set<string>();
  private readonly cursors = new Map<string, LogCursor>();
  private hasFailedWrite = false;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async loadInspections(): Promise<Map<string, Inspection>> {
    const inspections = new Map<string, Inspection>();
    const entries = await this.readEntries().catch(() => []);
    let hasUnreadableValue = false;
    for (const [key, text] of entries) {
      const value = parseStoredValue(text);
      const id = key.slice(key.indexOf(':') + 1);
      if (value === null) hasUnreadableValue = true;
      else if (key.startsWith(CURSOR_PREFIX)) this.cursors.set(id, value as LogCursor);
      else inspections.set(id, value as Inspection);
    }
    // Without a cursor, the next sync downloads the log again.
    if (hasUnreadableValue) this.cursors.clear();
    inspections.forEach(({ id }) => this.storedIds.add(id));
    return inspections;
  }

  async saveInspections(inspections: Inspection[]): Promise<void> {
    inspections.forEach(({ id }) => this.storedIds.add(id));
    const entries = inspections.map((inspection): [string, string] => [
      INSPECTION_PREFIX + inspection.id,
      serializeStoredValue(inspection),
    ]);
    await this.trackWrite(this.keyValueStore.multiSet(entries));
  }

  async deleteInspections(ids: string[]): Promise<void> {
    const keys = ids.filter((id) => this.storedIds.delete(id)).map((id) => INSPECTION_PREFIX + id);
    if (keys.length > 0) await this.trackWrite(this.keyValueStore.multiRemove(keys));
  }

  getCursor(stationId: string): LogCursor | undefined {
    return this.cursors.get(stationId);
  }

  async saveCursor(stationId: string, cursor: LogCursor): Promise<void> {
    this.cursors.set(stationId, cursor);
    // The stored cursor must not pass a change that was never stored.
    if (this.hasFailedWrite) return;
    await this.trackWrite(
      this.keyValueStore.setItem(CURSOR_PREFIX + stationId, serializeStoredValue(cursor)),
    );
  }

  private async readEntries(): ReturnType<KeyValueStore['multiGet']> {
    const keys = await this.keyValueStore.getAllKeys();
    return this.keyValueStore.multiGet(
      keys.filter((key) => key.startsWith(INSPECTION_PREFIX) || key.startsWith(CURSOR_PREFIX)),
    );
  }

  private trackWrite(write: Promise<void>): Promise<void> {
    return write.catch(() => {
      this.hasFailedWrite = true;
    });
  }
}
