import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow, Section } from '../../components/ui';
import { useLinkOpener } from '../../components/ui/useLinkOpener';
import { useTranslation } from '../../i18n';
import { RootDirectorySheet } from './RootDirectorySheet';
import type { CloudLink } from './useCloudSettings';

interface DirectorySectionProps {
  link: CloudLink;
  rootDirectory: string;
}

export function DirectorySection({
  link: { provider, rootLocation },
  rootDirectory,
}: DirectorySectionProps): ReactElement {
  const labels = useTranslation().cloud.rootDirectory;
  const { openInSystem } = useLinkOpener();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={labels.section}>
      <ListGroup>
        <ListRow
          icon="folder-outline"
          title={labels.title}
          subtitle={rootDirectory}
          onPress={() => setIsEditing(true)}
        />
        {rootLocation && (
          <ListRow
            icon="open-outline"
            title={labels.open[provider]}
            subtitle={rootLocation.path.replaceAll('/', ' / ')}
            onPress={() => openInSystem(rootLocation.webUrl)}
          />
        )}
      </ListGroup>
      <RootDirectorySheet
        savedName={rootDirectory}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  );
}
