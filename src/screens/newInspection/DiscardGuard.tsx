import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/ui';
import { useTranslation } from '../../i18n';

/** Asks before going back, by button or gesture, would lose typed text. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement {
  const { title, message, action } = useTranslation().draft.discard;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    // Start replaces this screen after it has saved the text.
    if (data.action.type === 'REPLACE') navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={action}
      onConfirm={() => navigation.dispatch(blockedAction!)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
