import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { useTranslation } from '../../i18n';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is closed by its back button, a gesture or Android back. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    // A screen replaces itself only after it has saved.
    if (data.action.type === 'REPLACE') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function handleConfirm(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t.common.unsavedChanges.title}
      message={t.common.unsavedChanges.message}
      confirmLabel={t.common.unsavedChanges.action}
      onConfirm={handleConfirm}
      onClose={() => setBlockedAction(null)}
    />
  );
}
