export function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  omittedKey: string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
