import type { PropsWithChildren, ReactElement } from 'react';

import { useTranslation } from '../../i18n';
import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  isLoading?: boolean;
  error?: string | null;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isLoading,
  error,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const t = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Notice tone="danger" title={error} /> : null}
      <Column gap="sm">
        <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
        <Button label={t.common.cancel} variant="secondary" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
