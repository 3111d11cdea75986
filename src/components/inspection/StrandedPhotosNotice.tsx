import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useDevice, useServices } from '../../contexts/AppContext';
import { type Inspection, listUnsentPhotos } from '../../domain/inspection';
import { useInspectionMap } from '../../hooks/useInspections';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';
import { archiveLocalPhotos } from '../../services/photoExport';
import { Notice, showToast } from '../ui';

/** Offers to share the photos that an expert can no longer upload, having lost their station. */
export function StrandedPhotosNotice(): ReactElement | null {
  const { stranded } = useTranslation().inspection;
  const device = useDevice();
  const services = useServices();
  const { account, signOutReason } = useSession((session) => session);

  function isStranded(inspection: Inspection): boolean {
    const photos = listUnsentPhotos(inspection);
    if (!account) return signOutReason === 'removedFromStation' && photos.length > 0;
    // Deleting a station deletes its users, so the author returns with another ID.
    return (
      inspection.stationId !== account.station?.id &&
      photos.some((photo) => photo.authorEmail === account.user.email)
    );
  }

  const inspections = [...useInspectionMap().values()].filter(
    (inspection) => inspection.uploadedAt === null && isStranded(inspection),
  );
  const sharing = useMutation({
    mutationFn: async () =>
      device.shareFile('rakurs-photos.zip', await archiveLocalPhotos(services, inspections)),
    onError: () => showToast(stranded.failure, 'danger'),
  });

  if (inspections.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={stranded.title(inspections.flatMap(listUnsentPhotos).length)}
      message={stranded.message}
      action={{ label: stranded.action, onPress: () => sharing.isPending || sharing.mutate() }}
    />
  );
}
