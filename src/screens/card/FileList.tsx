import type { ReactElement } from 'react';

import { Button, Card, Column, Divider, IconTile, Row, Section, Text } from '../../components/ui';
import { useLinkOpener } from '../../components/ui/useLinkOpener';
import { useMembership } from '../../contexts/MembershipContext';
import { getDateDirectoryName, getFileName } from '../../domain/fileNames';
import type { Inspection } from '../../domain/inspection';
import { useTranslation } from '../../i18n';

export function FileList({ inspection }: { inspection: Inspection }): ReactElement | null {
  const t = useTranslation();
  const { station } = useMembership();
  const { openInSystem } = useLinkOpener();
  const { photos, destinations, directoryName } = inspection;
  if (photos.length === 0) return null;
  return (
    <Section title={t.card.files}>
      <Card>
        {destinations.length === 0 && (
          <DirectoryRow
            path={[
              station.cloudRootDirectory,
              getDateDirectoryName(inspection),
              directoryName,
            ].join('/')}
          />
        )}
        {destinations.map(({ provider, accountLabel, path, webUrl, slots }) => (
          <Column key={provider + accountLabel} gap="md">
            <DirectoryRow
              path={path}
              detail={`${t.inspection.uploadedCount(slots.length, provider)} · ${accountLabel}`}
            />
            <Button
              label={t.card.openIn(provider)}
              icon="open-outline"
              variant="tinted"
              size="minimum"
              onPress={() => openInSystem(webUrl)}
            />
          </Column>
        ))}
        <Divider />
        <Column gap="xs">
          {photos.map((photo) => (
            <Text key={photo.id} variant="caption" color="textSecondary" selectable>
              {getFileName(inspection, photo)}
            </Text>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

function DirectoryRow({ path, detail }: { path: string; detail?: string }): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon="folder-outline" />
      <Column isFlexible>
        <Text variant="detailStrong">{path.split('/').filter(Boolean).join(' / ')}</Text>
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
