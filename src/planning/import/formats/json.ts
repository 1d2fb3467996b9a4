/** A parsed JSON object, or a microdata item, with its keys in lower case. */
export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Lower-cases keys, because senders write both `checkinTime` and `checkInTime`. */
export function parseJson(text: string): unknown {
  return JSON.parse(text, (_key, value: unknown) =>
    isJsonObject(value)
      ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key.toLowerCase(), item]))
      : value,
  );
}

/** Mends the usual faults of generated JSON-LD: raw line ends, and missing or trailing commas. */
export function parseJsonLd(text: string): unknown {
  const json = `[${text}]`
    .replace(/\s+/g, ' ')
    .replace(/\} ?\{/g, '},{')
    .replace(/, ?(?=[\]}])/g, '');
  try {
    return parseJson(json);
  } catch {
    // The visible text usually repeats what the block says.
    return undefined;
  }
}

/** Accepts one object or an array of them. */
export function listObjects(value: unknown): JsonObject[] {
  return [value].flat().filter(isJsonObject);
}

export function getObject(value: unknown): JsonObject {
  return listObjects(value)[0] ?? {};
}

/** Accepts a string, a number or a JSON-LD value object. */
export function getString(value: unknown): string | undefined {
  const [first] = [value].flat();
  const literal = isJsonObject(first) ? first['@value'] : first;
  const isScalar = typeof literal === 'string' || typeof literal === 'number';
  return (isScalar && String(literal).trim()) || undefined;
}
