import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import { ApiError } from '@rackmates/core/models/errors';
import { randomUUID } from 'node:crypto';
import { buildSplit, buildSplitDay } from '../../../../../test/factories/training';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getActiveSplit, saveSplit } from '../../../stores/splits/splitsStore';
import { joinProgramme } from '../programmeActions';

jest.mock('../../../navigation/routes/navigation');

test.each([
  ['a lost response', 'Crew split', new Error('socket hang up')],
  ['a refusal', 'Own split', new ApiError('not_found', 'programmeId does not exist')],
])('after %s to the opt-in, the active split is "%s"', async (_, expectedName, error) => {
  const { services } = await openTestAccount();
  const day = buildSplitDay();
  saveSplit(buildSplit({ name: 'Own split', activatedAt: 2 }));
  saveSplit(buildSplit({ name: 'Crew split', activatedAt: 1, days: [day] }));
  jest.spyOn(services.apiClient, 'callRoute').mockRejectedValueOnce(error);
  const programme = { id: randomUUID(), dayIds: [day.id] } as CrewProgramme;
  await expect(joinProgramme(programme)).rejects.toBe(error);
  expect(getActiveSplit()?.name).toBe(expectedName);
});
