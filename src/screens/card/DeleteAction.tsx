import { type ReactElement, useState } from 'react';

import { useLocalSave } from '../../components/inspection/useLocalSave';
import { ConfirmSheet, ListGroup, ListRow } from '../../components/ui';
import { goBack } from '../../components/ui/goBack';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { type Inspection, isDraft } from '../../domain/inspection';
import { canDeleteInspection } from '../../domain/inspectionChanges';
import { useTranslation } from '../../i18n';

export function DeleteAction({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { card } = useTranslation();
  const { editor } = useServices();
  const { user } = useMembership();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useLocalSave(() => editor.deleteInspection(inspection.id));

  /** The card closes first, or it would slide away showing "not found". */
  function handleConfirm(): void {
    setIsConfirming(false);
    goBack();
    deletion.mutate();
  }

  if (!canDeleteInspection(inspection, user)) return null;

  const { action, title, message } = isDraft(inspection) ? card.deleteDraft : card.deleteAccepted;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={action}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message(inspection.plate, inspection.photos.length)}
        confirmLabel={card.delete}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
