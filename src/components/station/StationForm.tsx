import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import {
  MAX_REGISTRY_NO_LENGTH,
  parseStationFields,
  STATION_NAME_LENGTH,
  type StationDetails,
  type StationFields,
} from '../../domain/stationFields';
import type { AccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { Button, Header, Notice, Screen, TextField, UnsavedChangesGuard } from '../ui';
import { LocationField } from './LocationField';
import { TimeZoneField } from './TimeZoneField';

interface StationFormProps {
  title: string;
  submitLabel: string;
  initialFields: StationFields;
  submission: AccountMutation<StationDetails>;
}

/** The whole screen for creating a station or editing its details. */
export function StationForm({
  title,
  submitLabel,
  initialFields,
  submission,
}: StationFormProps): ReactElement {
  const t = useTranslation();
  const { form } = t.station;
  const [changes, setChanges] = useState<Partial<StationFields> | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const registryNoRef = useRef<TextInput>(null);
  const coordinatesRef = useRef<TextInput>(null);

  const fields = { ...initialFields, ...changes };
  const { details, invalidFields } = parseStationFields(fields);
  const isInvalid = (name: keyof StationFields): boolean =>
    isSubmitted && invalidFields.includes(name);

  function updateFields(newChanges: Partial<StationFields>): void {
    setChanges((previous) => ({ ...previous, ...newChanges }));
  }

  /** Focusing the first invalid field scrolls its error into view. */
  function handleSubmit(): void {
    setIsSubmitted(true);
    if (details) submission.mutate(details);
    else if (invalidFields.includes('name')) nameRef.current?.focus();
    else if (invalidFields.includes('registryNo')) registryNoRef.current?.focus();
    else coordinatesRef.current?.focus();
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          {submission.isError && (
            <Notice tone="danger" title={describeError(submission.error, t)} />
          )}
          <Button label={submitLabel} isLoading={submission.isPending} onPress={handleSubmit} />
        </>
      }
    >
      <TextField
        ref={nameRef}
        label={form.name}
        error={
          isInvalid('name')
            ? form.nameError(STATION_NAME_LENGTH.min, STATION_NAME_LENGTH.max)
            : null
        }
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
        onSubmitEditing={() => registryNoRef.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        placeholder={form.namePlaceholder}
        autoComplete="organization"
      />
      <TextField
        ref={registryNoRef}
        label={form.registryNo}
        counter={form.optional}
        error={isInvalid('registryNo') ? form.registryNoError(MAX_REGISTRY_NO_LENGTH) : null}
        value={fields.registryNo}
        onChangeText={(registryNo) => updateFields({ registryNo })}
        autoComplete="off"
        autoCorrect={false}
      />
      <LocationField
        ref={coordinatesRef}
        coordinates={fields.coordinates}
        isInvalid={isInvalid('coordinates')}
        onChange={(coordinates) => updateFields({ coordinates })}
      />
      <TimeZoneField
        timeZone={fields.timeZone}
        onChange={(timeZone) => updateFields({ timeZone })}
      />
      <UnsavedChangesGuard
        hasChanges={changes !== null && (submission.isIdle || submission.isError)}
      />
    </Screen>
  );
}
