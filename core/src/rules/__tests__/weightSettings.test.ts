import { expect, test } from 'vitest';
import { convertToKg } from '../units';
import { buildWeightSettingChanges, getWeightSetting, type WeightSetting } from '../weightSettings';

type Preference = Parameters<typeof getWeightSetting>[0];
const defaults: Preference = { barWeightKg: null, weightStepKg: null };

const readSetting = (preference: Preference, setting: WeightSetting) => ({
  kg: getWeightSetting(preference, setting, 'kg'),
  lb: getWeightSetting(preference, setting, 'lb'),
});

test('a step chosen in one unit leaves the default of the other', () => {
  const preference = {
    ...defaults,
    ...buildWeightSettingChanges(defaults, 'weightStep', 'lb', 10),
  };
  expect(readSetting(preference, 'weightStep')).toEqual({ kg: 2.5, lb: 10 });
  expect(readSetting({ ...defaults, weightStepKg: 1.25 }, 'weightStep')).toEqual({
    kg: 1.25,
    lb: 5,
  });
});

test('a 35 lb bar stored in kg applies only to lb, also after a kg bar is chosen', () => {
  const preference = { ...defaults, barWeightKg: convertToKg(35, 'lb') };
  expect(readSetting(preference, 'barWeight')).toEqual({ kg: 20, lb: 35 });
  const changes = buildWeightSettingChanges(preference, 'barWeight', 'kg', 15);
  expect(readSetting({ ...preference, ...changes }, 'barWeight')).toEqual({ kg: 15, lb: 35 });
});

test('no bar applies to both units until one has its own', () => {
  const preference = { ...defaults, barWeightKg: 0 };
  expect(readSetting(preference, 'barWeight')).toEqual({ kg: 0, lb: 0 });
  expect(readSetting({ ...preference, barWeightLb: 45 }, 'barWeight')).toEqual({ kg: 0, lb: 45 });
});
