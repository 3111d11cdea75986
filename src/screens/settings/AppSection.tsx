import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Section, Text } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';

export function AppSection(): ReactElement {
  const t = useTranslation();
  const { photoFiles } = useServices();
  // The tab stays mounted, so the size is measured again each time it is opened.
  const { data: usedByteCount } = useQuery({
    queryKey: ['usedByteCount'],
    queryFn: () => photoFiles.measureUsedByteCount(),
    enabled: useIsFocused(),
  });
  return (
    <Section title={t.settings.sections.app}>
      <ListGroup>
        <ListRow
          icon="images-outline"
          title={t.settings.storage.title}
          subtitle={t.settings.storage.hint}
          trailing={
            usedByteCount !== undefined && (
              <Text variant="label" isTabular>
                {t.format.byteCount(usedByteCount)}
              </Text>
            )
          }
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t.legal.privacy.title}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t.legal.licenses.title}
          onPress={() => router.navigate('/licenses')}
        />
      </ListGroup>
    </Section>
  );
}
