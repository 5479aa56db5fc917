/** A value that must be there. If it is not, that is a fault in the program, and the error says what was expected. */
export function expected<Value>(value: Value | null | undefined, what: string): Value {
  if (value === null || value === undefined) throw new Error(`Expected ${what}`);
  return value;
}
