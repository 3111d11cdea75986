export const MAX_NOTE_LENGTH = 200;

/** Drops NUL and the half of an emoji that a length limit can leave; the server accepts neither. */
export function normalizeNote(input: string): string | null {
  const characters = [...input.trim()].filter(
    (character) => !/^[\0\ud800-\udfff]$/.test(character),
  );
  return characters.slice(0, MAX_NOTE_LENGTH).join('') || null;
}
