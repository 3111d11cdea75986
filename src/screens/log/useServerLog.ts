import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../contexts/AppContext';
import { type Inspection, isDraft } from '../../domain/inspection';
import { getPlateSearchKey, MAX_PLATE_LENGTH } from '../../domain/plate';
import { CACHED_INSPECTION_COUNT } from '../../domain/retention';

export interface ServerLog {
  isLoading: boolean;
  hasLoadFailed: boolean;
  loadOlderPage(): void;
  retryLoading(): void;
}

/** Loads what the cache lacks: a new phone's first pages, and older pages that match `query`. */
export function useServerLog(inspections: Inspection[], query: string): ServerLog {
  const { logSync } = useServices();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const search = getPlateSearchKey(query);
  const isCacheFull = inspections.length >= CACHED_INSPECTION_COUNT;

  const firstLoad = useQuery({
    queryKey: ['first-log-load'],
    queryFn: () => logSync.pullChanges().then(() => true),
    enabled: inspections.length === 0,
    staleTime: 'static',
  });

  // The pages go into the repository, so the query keeps only the cursor after each.
  const olderPages = useInfiniteQuery({
    queryKey: ['older-inspections', search],
    async queryFn({ pageParam }) {
      const lastCached = inspections
        .slice(0, CACHED_INSPECTION_COUNT)
        .findLast((inspection) => !isDraft(inspection));
      const { items, hasMore } = await logSync.fetchPage({
        before: pageParam || lastCached?.id,
        search,
      });
      return hasMore ? items.at(-1)!.id : null;
    },
    initialPageParam: '',
    getNextPageParam: (lastId) => lastId,
    enabled: isCacheFull && search.length <= MAX_PLATE_LENGTH && (hasReachedEnd || search !== ''),
    staleTime: 'static',
  });

  const hasFirstLoadFailed = inspections.length === 0 && firstLoad.isError;
  return {
    isLoading: (inspections.length === 0 && !firstLoad.isFetched) || olderPages.isFetching,
    hasLoadFailed: hasFirstLoadFailed || (olderPages.isError && !olderPages.isFetching),
    loadOlderPage() {
      setHasReachedEnd(isCacheFull);
      if (olderPages.hasNextPage && !olderPages.isFetching) void olderPages.fetchNextPage();
    },
    retryLoading: () =>
      void (hasFirstLoadFailed ? firstLoad.refetch() : olderPages.fetchNextPage()),
  };
}
