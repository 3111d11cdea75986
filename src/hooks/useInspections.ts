import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import { useMembership } from '../contexts/MembershipContext';
import { type Inspection, isDraft, sortNewestFirst } from '../domain/inspection';
import type { InspectionMap } from '../stores/inspectionStore';

export function useInspectionMap(): InspectionMap {
  return useStore(useServices().repository.store, (state) => state.inspections);
}

/** Returns undefined for a deleted inspection, and for another station's. */
export function useInspection(id: string): Inspection | undefined {
  const { station } = useMembership();
  const inspection = useStore(useServices().repository.store, (state) => state.inspections.get(id));
  return inspection && isVisible(inspection, station.id) ? inspection : undefined;
}

/** Returns the station's log, newest first. */
export function useStationInspections(): Inspection[] {
  const { station } = useMembership();
  const inspections = useInspectionMap();
  return useMemo(
    () =>
      sortNewestFirst(
        [...inspections.values()].filter((inspection) => isVisible(inspection, station.id)),
      ),
    [inspections, station.id],
  );
}

/** Returns the accepted inspections that are not on the drive yet, hidden ones too, oldest first. */
export function usePendingInspections(): Inspection[] {
  const { station } = useMembership();
  const inspections = useInspectionMap();
  return useMemo(() => {
    const pending = [...inspections.values()].filter(
      (inspection) =>
        inspection.uploadedAt === null &&
        !isDraft(inspection) &&
        inspection.stationId === station.id,
    );
    return sortNewestFirst(pending).reverse();
  }, [inspections, station.id]);
}

function isVisible(inspection: Inspection, stationId: string): boolean {
  return inspection.stationId === stationId && !inspection.isDeleted;
}
