/** Null for an enum value that a newer server sends and this release does not know. */
export function toKnownValue<Value extends string>(
  knownValues: readonly Value[],
  value: NoInfer<Value> | null,
): Value | null {
  return value !== null && knownValues.includes(value) ? value : null;
}
