import type { DistanceUnit } from '../rules/units';

const UNIT_PATTERNS: readonly [RegExp, DistanceUnit][] = [
  [/^(m|met(er|re)s?)\.?$/i, 'm'],
  [/^(k|kms?|kilomet(er|re)s?)\.?$/i, 'km'],
  [/^(mi|miles?)\.?$/i, 'mi'],
  [/^(yds?|yards?)\.?$/i, 'yd'],
  [/^(ft|feet|foot)\.?$/i, 'ft'],
];

export function findDistanceUnit(unitText: string): DistanceUnit | undefined {
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(unitText))?.[1];
}
