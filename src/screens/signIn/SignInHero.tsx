import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '../../components/artwork/Illustration';
import { Wordmark } from '../../components/artwork/Wordmark';
import { Column, Text } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

const ILLUSTRATION_WIDTH = { min: 140, max: 320 };
const ILLUSTRATION_ASPECT_RATIO = 4 / 3;

/** The illustration takes only the height that the form, notices and keyboard leave free. */
export function SignInHero(): ReactElement {
  const t = useTranslation();
  const [freeHeight, setFreeHeight] = useState(0);
  const width = Math.min(freeHeight * ILLUSTRATION_ASPECT_RATIO, ILLUSTRATION_WIDTH.max);
  return (
    <Column gap="md" style={styles.hero}>
      <Wordmark name={t.common.appName} />
      <Text color="textSecondary">{t.signIn.purpose}</Text>
      <Column isFlexible onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}>
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          {width >= ILLUSTRATION_WIDTH.min && <Illustration name="entryComplete" width={width} />}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, paddingTop: spacing.xl } });
