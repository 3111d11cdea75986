import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeviceWarnings } from '../../components/inspection/DeviceWarnings';
import { DraftFields } from '../../components/inspection/DraftFields';
import { getCaptureRoute, getCardRoute } from '../../components/inspection/routes';
import { useLocalSave } from '../../components/inspection/useLocalSave';
import { Button, Header, Notice, Screen, Text, UnsavedChangesGuard } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { isAwayFromStation } from '../../domain/distance';
import type { DraftDetails } from '../../domain/inspectionChanges';
import { findDuplicate } from '../../domain/logFilter';
import { SLOTS } from '../../domain/slots';
import { getDayNumber, toStationTime } from '../../domain/stationTime';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useStationInspections } from '../../hooks/useInspections';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n';
import { useStationDistance } from './useStationDistance';

export function NewInspectionScreen(): ReactElement {
  const t = useTranslation();
  const { editor } = useServices();
  const { station } = useMembership();
  const form = useDraftForm();
  const { distanceMeters, waitForDistance } = useStationDistance();
  const duplicate = findDuplicate(
    useStationInspections(),
    form.details.plate,
    getDayNumber(useNow(), station.utcOffsetMinutes),
  );

  const start = useLocalSave(
    (details: DraftDetails) => editor.startInspection(details, waitForDistance()),
    (id) => router.replace(getCaptureRoute(id, SLOTS[0])),
  );
  const isStarting = start.isPending || start.isSuccess;

  function handleStart(): void {
    if (!isStarting) form.submitForm(start.mutate);
  }

  return (
    <Screen
      header={<Header title={t.log.newInspection} />}
      footer={
        <Button
          label={t.draft.start}
          icon="camera-outline"
          isLoading={isStarting}
          onPress={handleStart}
        />
      }
    >
      <DraftFields form={form} onSubmit={handleStart}>
        {duplicate && !isStarting && (
          <Notice
            tone="accent"
            icon="copy-outline"
            title={t.draft.duplicate.title(
              t.format.time(toStationTime(duplicate.entryStartedAt, duplicate.utcOffsetMinutes)),
            )}
            message={t.draft.duplicate.message}
            action={{
              label: t.draft.duplicate.action,
              onPress: () => router.navigate(getCardRoute(duplicate.id)),
            }}
          />
        )}
        {distanceMeters !== null && isAwayFromStation(distanceMeters) && (
          <Notice
            tone="warning"
            icon="navigate-outline"
            title={t.draft.away.title}
            message={t.draft.away.message(t.format.distance(distanceMeters))}
          />
        )}
        <DeviceWarnings />
      </DraftFields>
      <Text variant="detail" color="textSecondary">
        {t.draft.automaticFields}
      </Text>
      <UnsavedChangesGuard hasChanges={form.details.note !== null} />
    </Screen>
  );
}
