import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, TAB_ROLE, Text, Touchable } from '../../components/ui';
import { countPendingPhotos } from '../../domain/inspection';
import { usePendingInspections } from '../../hooks/useInspections';
import { useTranslation } from '../../i18n';
import { darkPalette, radii, spacing, usePalette } from '../../theme';

const TABS = [
  { routeName: 'index', labelKey: 'log', icon: 'list' },
  { routeName: 'queue', labelKey: 'queue', icon: 'cloud-upload' },
  { routeName: 'subscription', labelKey: 'subscription', icon: 'card' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslation();
  const { surface, border } = usePalette();
  const pendingPhotoCount = countPendingPhotos(usePendingInspections());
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
            role={TAB_ROLE}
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
            {routeName === 'queue' && pendingPhotoCount > 0 && (
              <View style={styles.badge}>
                <Text
                  variant="captionStrong"
                  allowFontScaling={false}
                  isCentered
                  style={styles.count}
                >
                  {pendingPhotoCount > 99 ? '99+' : pendingPhotoCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: darkPalette.warning,
  },
  count: { color: darkPalette.page },
  tab: { flex: 1, minHeight: 60, gap: 2, alignItems: 'center', justifyContent: 'center' },
});
