import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { findRussianTimeZone, RUSSIAN_TIME_ZONES } from '../../domain/timeZones';
import { useTranslation } from '../../i18n';
import { spacing, touchSizes } from '../../theme';
import { Column, Icon, ListGroup, Sheet, Text, Touchable } from '../ui';
import { TimeZoneRow } from './TimeZoneRow';

interface TimeZoneFieldProps {
  timeZone: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ timeZone, onChange }: TimeZoneFieldProps): ReactElement {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = findRussianTimeZone(timeZone)?.id;

  function handleSelect(id: string): void {
    if (id !== selectedId) onChange(id);
    setIsOpen(false);
  }

  return (
    <Column gap="xs">
      <ListGroup>
        <TimeZoneRow timeZone={timeZone} onPress={() => setIsOpen(true)} />
      </ListGroup>
      <Text variant="detail" color="textSecondary">
        {t.station.form.timeZoneHint}
      </Text>
      <Sheet isVisible={isOpen} title={t.station.form.timeZone} onClose={() => setIsOpen(false)}>
        <Column role="radiogroup">
          {RUSSIAN_TIME_ZONES.map(({ id, utcOffsetHours }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === selectedId}
              onPress={() => handleSelect(id)}
              style={styles.option}
            >
              {id === selectedId ? (
                <Icon name="checkmark-circle" size={24} color="accent" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="textSecondary" />
              )}
              <Column isFlexible>
                <Text>{t.station.timeZones[id]}</Text>
              </Column>
              <Text variant="detail" color="textSecondary" isTabular>
                UTC+{utcOffsetHours}
              </Text>
            </Touchable>
          ))}
        </Column>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchSizes.minimum,
  },
});
