export const draft = {
  plate: 'Plate',
  plateHint: 'In Latin or Cyrillic letters',
  plateErrors: {
    tooShort: 'Enter at least 4 characters',
    tooLong: 'Enter at most 12 characters',
    invalidCharacter: 'Use only letters, digits and spaces',
  },
  note: 'Note (optional)',
  notePlaceholder: 'For example, repeat inspection',
  automaticFields: 'The date, time and station coordinates are added automatically.',
  start: 'Start',
  duplicate: {
    title: (time: string): string => `This plate already came in today at ${time}`,
    message: 'You can still start another inspection.',
    action: 'Open that inspection',
  },
  away: {
    title: 'You seem to be away from the station',
    message: (distance: string): string =>
      `It is about ${distance} away. Photos still carry the station’s coordinates.`,
  },
};
