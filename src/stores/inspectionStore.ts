import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Inspection } from '../domain/inspection';

/** Inspections of every station that has used this phone, by ID. Unchanged ones keep their identity. */
export type InspectionMap = ReadonlyMap<string, Inspection>;

export function createInspectionStore(): StoreApi<{ inspections: InspectionMap }> {
  return createStore<{ inspections: InspectionMap }>(() => ({ inspections: new Map() }));
}
