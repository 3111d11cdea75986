import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  showToast,
  Text,
} from '../../components/ui';
import { useLinkOpener } from '../../components/ui/useLinkOpener';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { usePalette } from '../../theme';
import { describePayment, type Payment } from './payments';
import { useDateFormatter } from './useDateFormatter';

export function ReceiptList({ payments }: { payments: Payment[] }): ReactElement {
  const { receipts } = useTranslation().subscription;
  const paidPayments = payments.filter(({ status }) => status === 'paid');
  return (
    <Section title={receipts.title}>
      {paidPayments.length > 0 ? (
        <ListGroup>
          {paidPayments.map((payment) => (
            <ReceiptRow key={payment.id} payment={payment} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Column gap="sm" align="center">
            <IconTile icon="receipt-outline" size={48} />
            <Column align="center">
              <Text variant="bodyStrong">{receipts.empty}</Text>
              <Text variant="caption" color="textSecondary" isCentered>
                {receipts.emptyHint}
              </Text>
            </Column>
          </Column>
        </Card>
      )}
    </Section>
  );
}

function ReceiptRow({ payment }: { payment: Payment }): ReactElement {
  const t = useTranslation();
  const { api } = useServices();
  const { accent } = usePalette();
  const formatDate = useDateFormatter();
  const { openInBrowser } = useLinkOpener();
  const urlRequest = useMutation({
    mutationFn: () =>
      api.request((client) =>
        client.GET('/payments/{id}/receipt', { params: { path: { id: payment.id } } }),
      ),
    onSuccess: ({ receiptUrl }) => openInBrowser(receiptUrl),
    onError: (error) => showToast(describeError(error, t, t.subscription.errors), 'danger'),
  });

  const title = describePayment(payment, t);
  if (!payment.isReceiptReady) {
    return (
      <ListRow
        icon="time-outline"
        tone="warning"
        title={title}
        subtitle={t.subscription.receipts.pending}
      />
    );
  }
  return (
    <ListRow
      icon="receipt-outline"
      title={title}
      subtitle={formatDate(payment.paidAt!)}
      trailing={
        urlRequest.isPending ? (
          <ActivityIndicator color={accent} aria-label={t.common.loading} />
        ) : undefined
      }
      onPress={urlRequest.isPending ? undefined : urlRequest.mutate}
    />
  );
}
