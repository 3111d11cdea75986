import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '../../components/ui';
import type { Inspection } from '../../domain/inspection';
import { LOG_FILTERS, type LogFilter } from '../../domain/logFilter';
import { useTranslation } from '../../i18n';
import { radii, spacing, usePalette } from '../../theme';

interface FilterChipsProps {
  groups: Record<LogFilter, Inspection[]>;
  selected: LogFilter;
  onSelect(filter: LogFilter): void;
}

export function FilterChips({ groups, selected, onSelect }: FilterChipsProps): ReactElement {
  const t = useTranslation();
  const { accentFill, borderStrong } = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" gap="sm" style={styles.chips}>
        {LOG_FILTERS.map((filter) => {
          const isSelected = filter === selected;
          const count = filter === 'all' ? 0 : groups[filter].length;
          const colors = isSelected
            ? { backgroundColor: accentFill, borderColor: accentFill }
            : { borderColor: borderStrong };
          return (
            <Touchable
              key={filter}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(filter)}
              style={styles.target}
            >
              <Row style={[styles.chip, colors]}>
                <Text
                  variant="detailStrong"
                  color={isSelected ? 'onFill' : 'textSecondary'}
                  isTabular
                >
                  {t.log.filters[filter]}
                  {count > 0 && ` ${count}`}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
  target: { paddingVertical: spacing.xs },
  chip: { minHeight: 40, paddingHorizontal: spacing.lg, borderRadius: radii.round, borderWidth: 1 },
});
