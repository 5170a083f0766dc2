/** Raise it when a stored shape does more than gain a field, and teach `decode` the older ones. */
const FORMAT_VERSION = 1;

export function encode(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null where the text is absent, damaged or of an unknown version. */
export function decode<Value>(text: string | null): Value | null {
  try {
    const stored = JSON.parse(text ?? '') as { version: number; value: Value };
    return stored.version === FORMAT_VERSION ? stored.value : null;
  } catch {
    return null;
  }
}
