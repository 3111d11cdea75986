import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

// The router evaluates this module, and so the licence texts, only when the route is opened.
import licenses from '../../../assets/licenses.json';
import {
  Card,
  Column,
  Divider,
  Header,
  ListRow,
  Screen,
  Section,
  SectionLabel,
  Sheet,
  Text,
} from '../../components/ui';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

type PackageName = keyof typeof licenses.paragraphIndexesByPackage;

const PACKAGE_NAMES = Object.keys(licenses.paragraphIndexesByPackage) as PackageName[];

function getLicenseText(packageName: PackageName): string {
  const paragraphIndexes = licenses.paragraphIndexesByPackage[packageName];
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}

export function LicensesScreen(): ReactElement {
  const text = useTranslation().legal.licenses;
  const [openPackage, setOpenPackage] = useState<PackageName | null>(null);
  return (
    <Screen header={<Header title={text.title} />} isScrollable={false}>
      <FlashList
        data={PACKAGE_NAMES}
        renderItem={({ item }) => <ListRow title={item} onPress={() => setOpenPackage(item)} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column gap="xl" style={styles.listHeader}>
            <Section title={text.mapData}>
              <Card>
                <Text variant="detail" selectable>
                  {text.mapCredit}
                </Text>
              </Card>
            </Section>
            <SectionLabel title={text.packages} />
          </Column>
        }
      />
      {openPackage && (
        <Sheet isVisible title={openPackage} onClose={() => setOpenPackage(null)}>
          <Text variant="detail" selectable>
            {getLicenseText(openPackage)}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { padding: spacing.lg, paddingBottom: 0 } });
