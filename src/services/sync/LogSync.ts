import pLimit from 'p-limit';

import type { ApiClient } from '../../api/ApiClient';
import type { operations } from '../../api/schema';
import type { Schemas } from '../../api/types';
import { CACHED_INSPECTION_COUNT } from '../../domain/retention';
import type { SessionStore } from '../../stores/sessionStore';
import type { InspectionCache, LogCursor } from '../storage/InspectionCache';
import type { InspectionRepository } from '../storage/InspectionRepository';

type LogQuery = NonNullable<operations['list_inspections']['parameters']['query']>;
type InspectionPage = Schemas['InspectionPage'];

/** Brings the station's accepted inspections, and their delivery progress, to this phone. */
export class LogSync {
  private readonly runExclusively = pLimit(1);
  private lastRun: Promise<void> = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    private readonly repository: InspectionRepository,
    private readonly cache: InspectionCache,
    private readonly sessionStore: SessionStore,
  ) {}

  /** Any number of calls during one run cause one more run. */
  pullChanges(): Promise<void> {
    if (this.runExclusively.pendingCount === 0)
      this.lastRun = this.runExclusively(() => this.pullAllPages());
    return this.lastRun;
  }

  /** Adds one page to the repository; the Log uses it for paging and search beyond the cache. */
  async fetchPage(query: LogQuery): Promise<InspectionPage> {
    const inspectionsAtRequest = this.repository.getInspections();
    const page = await this.api.request((client) =>
      client.GET('/inspections', { params: { query } }),
    );
    await this.repository.mergeResponse(page.items, inspectionsAtRequest);
    return page;
  }

  private async pullAllPages(): Promise<void> {
    let hasMore = true;
    while (hasMore) hasMore = (await this.pullChangePage()) || (await this.pullBackfillPage());
  }

  /** Returns whether more changes may follow. */
  private async pullChangePage(): Promise<boolean> {
    const stationId = this.getStationId();
    const cursor = stationId && this.cache.getCursor(stationId);
    if (!cursor) return false;
    const { changeCursor, hasMore } = await this.fetchPage({ changedSince: cursor.changeCursor });
    await this.cache.saveCursor(stationId, { ...cursor, changeCursor });
    return hasMore;
  }

  /** Fills a new phone's cache, newest first. Returns whether more pages are needed. */
  private async pullBackfillPage(): Promise<boolean> {
    const stationId = this.getStationId();
    if (!stationId) return false;
    const cursor = this.cache.getCursor(stationId);
    if (cursor?.backfill === null) return false;

    const { items, hasMore, changeCursor } = await this.fetchPage({
      before: cursor?.backfill.beforeId,
    });
    const loadedCount = (cursor?.backfill.loadedCount ?? 0) + items.length;
    const backfill: LogCursor['backfill'] =
      hasMore && loadedCount < CACHED_INSPECTION_COUNT
        ? { beforeId: items.at(-1)!.id, loadedCount }
        : null;
    await this.cache.saveCursor(stationId, {
      changeCursor: cursor?.changeCursor ?? changeCursor,
      backfill,
    });
    return backfill !== null;
  }

  private getStationId(): string | undefined {
    return this.sessionStore.getState().account?.station?.id;
  }
}
