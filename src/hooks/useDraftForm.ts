import { useState } from 'react';

import type { DraftDetails } from '../domain/inspectionChanges';
import { normalizeNote } from '../domain/note';
import { normalizePlate, type PlateError, validatePlate } from '../domain/plate';

export interface DraftForm {
  plateText: string;
  noteText: string;
  setPlateText(text: string): void;
  setNoteText(text: string): void;
  details: DraftDetails;
  plateError: PlateError | null;
  /** Calls `save` if the details are valid, and otherwise shows the error. */
  submitForm(save: (details: DraftDetails) => void): void;
}

export function useDraftForm(initial?: DraftDetails): DraftForm {
  const [plateText, setPlateText] = useState(initial?.plate ?? '');
  const [noteText, setNoteText] = useState(initial?.note ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const details = { plate: normalizePlate(plateText), note: normalizeNote(noteText) };
  const error = validatePlate(details.plate);
  return {
    plateText,
    noteText,
    setPlateText,
    setNoteText,
    details,
    // Every plate is too short while it is being typed.
    plateError: error === 'tooShort' && !isSubmitted ? null : error,
    submitForm(save) {
      setIsSubmitted(true);
      if (!error) save(details);
    },
  };
}
