import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../api/types';
import { Column, IconButton, ListGroup, ListRow, Notice, Skeleton } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { RemoveExpertSheet } from './RemoveExpertSheet';

export function ExpertList(): ReactElement {
  const t = useTranslation();
  const text = t.settings.experts;
  const { api } = useServices();
  const [expertToRemove, setExpertToRemove] = useState<Schemas['Expert'] | null>(null);
  const {
    data: experts,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['experts'],
    queryFn: () => api.request((client) => client.GET('/station/experts')),
  });

  if (isPending) return <Skeleton height={74} />;
  if (!experts) {
    return (
      <Notice
        tone="warning"
        title={text.loadFailed}
        message={describeError(error, t)}
        action={{ label: t.common.retry, onPress: refetch }}
      />
    );
  }
  return (
    <Column>
      <ListGroup>
        {experts.length === 0 && (
          <ListRow
            icon="people-outline"
            tone="neutral"
            title={text.emptyTitle}
            subtitle={text.emptyMessage}
          />
        )}
        {experts.map((expert) => (
          <ListRow
            key={expert.id}
            title={expert.email}
            subtitle={t.settings.roles.expert}
            trailing={
              <IconButton
                icon="person-remove-outline"
                label={text.removeLabel(expert.email)}
                color="danger"
                onPress={() => setExpertToRemove(expert)}
              />
            }
          />
        ))}
      </ListGroup>
      {expertToRemove && (
        <RemoveExpertSheet expert={expertToRemove} onClose={() => setExpertToRemove(null)} />
      )}
    </Column>
  );
}
