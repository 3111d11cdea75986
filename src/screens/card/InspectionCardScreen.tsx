import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DelayNotice } from '../../components/inspection/DelayNotice';
import { InspectionNotFound } from '../../components/inspection/InspectionNotFound';
import { Header, IconButton, Notice, Screen, Sheet } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { isDraft } from '../../domain/inspection';
import { PHASES } from '../../domain/slots';
import { getInspectionDelay } from '../../domain/status';
import { useInspection } from '../../hooks/useInspections';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { DeleteAction } from './DeleteAction';
import { DraftActions } from './DraftActions';
import { EditDraftForm } from './EditDraftForm';
import { FileList } from './FileList';
import { InspectionSummary } from './InspectionSummary';
import { PhotoGrid } from './PhotoGrid';

export function InspectionCardScreen(): ReactElement {
  const t = useTranslation();
  const { editor, logSync } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const inspection = useInspection(id);
  const conditions = useQueueConditions();
  const [isEditing, setIsEditing] = useState(false);
  const [isOpenedAsDraft] = useState(inspection && isDraft(inspection));
  if (!inspection) return <InspectionNotFound />;

  const delay = getInspectionDelay(inspection, conditions);
  const { overridden } = t.inspection;
  const editButton = isDraft(inspection) && (
    <IconButton icon="create-outline" label={t.card.edit} onPress={() => setIsEditing(true)} />
  );
  return (
    <Screen
      header={<Header title={t.card.title} trailing={editButton} />}
      footer={isOpenedAsDraft && <DraftActions inspection={inspection} />}
      onRefresh={() => logSync.pullChanges()}
    >
      {delay && <DelayNotice delay={delay} inspection={inspection} />}
      {inspection.overriddenSlots.length > 0 && (
        <Notice
          tone="accent"
          title={overridden.title}
          message={overridden.message(
            inspection.overriddenSlots
              .map((slot) => describeSlot(slot, t).toLowerCase())
              .join('; '),
          )}
          action={{
            label: overridden.action,
            onPress: () => void editor.dismissOverriddenSlots(id),
          }}
        />
      )}
      <InspectionSummary inspection={inspection} />
      {PHASES.map((phase) => (
        <PhotoGrid key={phase} inspection={inspection} phase={phase} />
      ))}
      <FileList inspection={inspection} />
      <DeleteAction inspection={inspection} />
      <Sheet isVisible={isEditing} title={t.card.edit} onClose={() => setIsEditing(false)}>
        <EditDraftForm inspection={inspection} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Screen>
  );
}
