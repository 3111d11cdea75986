import type { ReactElement } from 'react';

import { Card, Icon, Row, Section, Text } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

const EXAMPLE_SUBDIRECTORIES = ['2027-01-09', 'А123ВС77_1405'];

export function DirectoryExample({ rootDirectory }: { rootDirectory: string }): ReactElement {
  const { title, photos } = useTranslation().cloud.example;
  const directoryNames = [rootDirectory, ...EXAMPLE_SUBDIRECTORIES];
  return (
    <Section title={title}>
      <Card>
        {directoryNames.map((name, depth) => (
          <Row key={depth} gap="sm" style={{ marginLeft: depth * spacing.lg }}>
            <Icon name="folder-open-outline" size={18} color="accent" />
            <Text variant="detailStrong">{name}</Text>
          </Row>
        ))}
        <Row gap="sm" style={{ marginLeft: directoryNames.length * spacing.lg }}>
          <Icon name="images-outline" size={18} color="textSecondary" />
          <Text variant="detail" color="textSecondary">
            {photos}
          </Text>
        </Row>
      </Card>
    </Section>
  );
}
