import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { Inspection } from '../../domain/inspection';
import { groupByFilter, type LogFilter, searchInspections } from '../../domain/logFilter';
import { useStationInspections } from '../../hooks/useInspections';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { buildLogItems, type LogItem } from './logItems';
import { type ServerLog, useServerLog } from './useServerLog';

const SEARCH_DEBOUNCE_MS = 150;

interface Log extends ServerLog {
  /** True when the station has no inspections at all, whatever the criteria. */
  isEmpty: boolean;
  /** Before search and filter. */
  inspections: Inspection[];
  items: LogItem[];
  groups: Record<LogFilter, Inspection[]>;
  searchText: string;
  filter: LogFilter;
  setSearchText(text: string): void;
  setFilter(filter: LogFilter): void;
  resetCriteria(): void;
}

export function useLog(): Log {
  const inspections = useStationInspections();
  const conditions = useQueueConditions();
  const [filter, setFilter] = useState<LogFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState('');
  const serverLog = useServerLog(inspections, query);

  const applyQuery = useMemo(() => debounce(setQuery, SEARCH_DEBOUNCE_MS), []);
  useEffect(() => {
    applyQuery(searchText);
    return applyQuery.cancel;
  }, [applyQuery, searchText]);

  const groups = useMemo(
    () => groupByFilter(searchInspections(inspections, query), conditions),
    [inspections, query, conditions],
  );
  const items = useMemo(() => buildLogItems(groups[filter]), [groups, filter]);

  return {
    ...serverLog,
    isEmpty: inspections.length === 0 && !serverLog.isLoading,
    inspections,
    items,
    groups,
    searchText,
    filter,
    setSearchText,
    setFilter,
    resetCriteria() {
      setSearchText('');
      setFilter('all');
    },
  };
}
