import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getCaptureRoute } from '../../components/inspection/routes';
import { useLocalSave } from '../../components/inspection/useLocalSave';
import { Button, Notice, showToast } from '../../components/ui';
import { useDevice, useServices } from '../../contexts/AppContext';
import { findFirstEmptySlot, type Inspection, isDraft } from '../../domain/inspection';
import { SLOTS } from '../../domain/slots';
import { useTranslation } from '../../i18n';

/** The card's footer, from an incomplete draft to just after Accept. */
export function DraftActions({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useTranslation();
  const { editor } = useServices();
  const { playHaptic } = useDevice();
  const [isRefused, setIsRefused] = useState(false);
  const emptySlot = findFirstEmptySlot(inspection);
  const acceptance = useLocalSave(
    () => editor.acceptInspection(inspection.id),
    () => {
      playHaptic('success');
      showToast(t.card.accepted);
    },
  );

  function refuseAcceptance(): void {
    playHaptic('warning');
    setIsRefused(true);
  }

  if (!isDraft(inspection))
    return (
      <Button
        label={t.inspection.backToLog}
        variant="secondary"
        onPress={() => router.dismissTo('/')}
      />
    );
  if (!emptySlot)
    return (
      <Button
        label={t.card.accept}
        icon="checkmark-done"
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
    );
  return (
    <>
      {isRefused && (
        <Notice
          tone="warning"
          title={t.card.incomplete.title}
          message={t.card.incomplete.message(SLOTS.length - inspection.photos.length)}
        />
      )}
      <Button label={t.card.accept} variant="secondary" size="minimum" onPress={refuseAcceptance} />
      <Button
        label={t.card.continueCapture}
        icon="camera-outline"
        onPress={() => router.navigate(getCaptureRoute(inspection.id, emptySlot))}
      />
    </>
  );
}
