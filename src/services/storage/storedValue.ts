/** The version of everything that the app stores. Raising it needs a migration in `parseStoredValue`. */
const FORMAT_VERSION = 1;

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null when `text` is absent, corrupt or of an unknown format version. */
export function parseStoredValue<Value>(text: string | null): Value | null {
  try {
    const { formatVersion, value } = JSON.parse(text ?? '{}');
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}
