import { listUnsentPhotos } from '../domain/inspection';
import { useInspectionMap } from './useInspections';
import { useSession } from './useSession';

/** Counts the station's photos that cannot reach the drive without this phone. */
export function useUnsentPhotoCount(): number {
  const stationId = useSession((session) => session.account?.station?.id);
  return [...useInspectionMap().values()]
    .filter((inspection) => inspection.uploadedAt === null && inspection.stationId === stationId)
    .flatMap(listUnsentPhotos).length;
}
