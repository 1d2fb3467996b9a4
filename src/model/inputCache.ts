type InputCache<Value> = (key: object, inputs: readonly unknown[], compute: () => Value) => Value;

/** Keeps one value for each `key`, and computes it again when any of `inputs` changes identity. */
export function createInputCache<Value>(): InputCache<Value> {
  const entries = new WeakMap<object, { inputs: readonly unknown[]; value: Value }>();
  return (key, inputs, compute) => {
    const entry = entries.get(key);
    if (
      entry?.inputs.length === inputs.length &&
      entry.inputs.every((input, index) => input === inputs[index])
    )
      return entry.value;
    const value = compute();
    entries.set(key, { inputs, value });
    return value;
  };
}
