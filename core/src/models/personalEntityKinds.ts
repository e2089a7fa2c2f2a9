/** A kind is stored on the server and on devices, so renaming it needs migrations. */
export const PERSONAL_ENTITY_KINDS = [
  'goal',
  'progressPhoto',
  'pinnedLift',
  'weeklyGoal',
  'gym',
] as const;
export type PersonalEntityKind = (typeof PERSONAL_ENTITY_KINDS)[number];

export function mapPersonalEntityKinds<Value>(
  getValue: (kind: PersonalEntityKind) => Value,
): Record<PersonalEntityKind, Value> {
  const entries = PERSONAL_ENTITY_KINDS.map((kind) => [kind, getValue(kind)]);
  return Object.fromEntries(entries) as Record<PersonalEntityKind, Value>;
}
