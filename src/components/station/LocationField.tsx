import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useDevice } from '../../contexts/AppContext';
import { parseCoordinates } from '../../domain/coordinates';
import { formatCoordinates, type GeoPoint } from '../../domain/distance';
import { useTranslation } from '../../i18n';
import { Button, Card, Column, Notice, Section, TextField } from '../ui';
import { useCurrentPosition } from './useCurrentPosition';

interface LocationFieldProps {
  coordinates: string;
  isInvalid: boolean;
  onChange(coordinates: string): void;
  ref: Ref<TextInput>;
}

/** The current position, the pin and the text field all edit `coordinates`. */
export function LocationField({
  coordinates,
  isInvalid,
  onChange,
  ref,
}: LocationFieldProps): ReactElement {
  const t = useTranslation();
  const { form } = t.station;
  const { PinMap, openSystemSettings } = useDevice();
  const handlePointChange = (point: GeoPoint): void => onChange(formatCoordinates(point));
  const { data: position, isPending, mutate: locate } = useCurrentPosition(handlePointChange);

  const fix = position?.fix;
  const hint =
    fix && formatCoordinates(fix) === coordinates
      ? form.accuracy(t.format.distance(fix.accuracyMeters))
      : form.coordinatesHint;
  const error = coordinates.trim() ? form.coordinatesInvalid : form.coordinatesMissing;

  return (
    <Section title={form.location}>
      <Column gap="md">
        <Button
          label={isPending ? form.locating : form.locate}
          icon="locate-outline"
          variant="tinted"
          size="minimum"
          isLoading={isPending}
          onPress={locate}
        />
        {position?.isDenied && (
          <Notice
            tone="warning"
            {...form.denied}
            action={{ label: t.common.openSettings, onPress: openSystemSettings }}
          />
        )}
        {position && !position.isDenied && !fix && <Notice tone="warning" {...form.noFix} />}
        <TextField
          ref={ref}
          label={form.coordinates}
          hint={hint}
          error={isInvalid ? error : null}
          value={coordinates}
          onChangeText={onChange}
          placeholder={form.coordinatesPlaceholder}
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          autoCorrect={false}
        />
        <Card border="borderStrong" style={styles.map}>
          <PinMap point={parseCoordinates(coordinates)} onPointChange={handlePointChange} />
        </Card>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 260, padding: 0, overflow: 'hidden' } });
