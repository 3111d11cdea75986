import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n';
import { radii, spacing, usePalette } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android back. */
  onClose(): void;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      // When a link covers the screen, Android would close the dialog for good and iOS keep it on top.
      visible={isVisible && isFocused}
      aria-label={title}
      animationType={animationType}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: palette.scrim, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t.common.close}
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          <FormScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
