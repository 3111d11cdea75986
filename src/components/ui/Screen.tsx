import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, usePalette } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  /** A `Header` or a `TabHeader`. */
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll by themselves, or not at all; they then get no padding. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
}

/** The frame of a screen: safe areas, keyboard avoidance and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: palette.page }]}>
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <FormScrollView
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {footer && <View style={[styles.footer, { borderColor: palette.border }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
