import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { usePalette } from '../../theme';

const TABS = [
  { routeName: 'index', labelKey: 'log', icon: 'list' },
  { routeName: 'queue', labelKey: 'queue', icon: 'cloud-upload' },
  { routeName: 'subscription', labelKey: 'subscription', icon: 'card' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslation();
  const { surface, border } = usePalette();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: surface, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
            >
              {t.common.tabs[labelKey]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 60, gap: 2, alignItems: 'center', justifyContent: 'center' },
});
