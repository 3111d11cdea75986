import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../domain/note';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../i18n';
import { radii, spacing, usePalette } from '../../theme';
import { VehicleOutline } from '../artwork/VehicleOutline';
import { Row, TextField } from '../ui';
import { PlateBadge } from './PlateBadge';

interface DraftFieldsProps {
  form: DraftForm;
  onSubmit(): void;
}

/** The plate with its live badge, and the note. Children go between the two fields. */
export function DraftFields({
  form,
  onSubmit,
  children,
}: PropsWithChildren<DraftFieldsProps>): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const { plate } = form.details;
  return (
    <>
      <Row justify="center" style={[styles.preview, { backgroundColor: palette.accentTint }]}>
        {plate ? (
          <PlateBadge plate={plate} size="large" />
        ) : (
          <VehicleOutline side="front" width={104} color={palette.accent} />
        )}
      </Row>
      <TextField
        label={t.draft.plate}
        value={form.plateText}
        onChangeText={form.setPlateText}
        onSubmitEditing={onSubmit}
        error={form.plateError && t.draft.plateErrors[form.plateError]}
        hint={t.draft.plateHint}
        placeholder="А123ВС 77"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        autoFocus
      />
      {children}
      <TextField
        label={t.draft.note}
        value={form.noteText}
        onChangeText={form.setNoteText}
        placeholder={t.draft.notePlaceholder}
        counter={`${form.noteText.length}/${MAX_NOTE_LENGTH}`}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 96, paddingHorizontal: spacing.md, borderRadius: radii.md },
});
