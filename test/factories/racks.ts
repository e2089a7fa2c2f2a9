import type { RackEquipment, RackSharing } from '@rackmates/core/models/rackSharing';
import { createGymDraft } from '@rackmates/core/rules/gyms';
import { TEST_START_TIME } from './time';

export function buildRackEquipment(overrides: Partial<RackEquipment> = {}): RackEquipment {
  const { unit = 'kg' } = overrides;
  const { plates } = createGymDraft('Gym', unit);
  return { unit, barWeight: unit === 'kg' ? 20 : 45, plates, chosenAt: 0, ...overrides };
}

export function buildRackSharing(overrides: Partial<RackSharing> = {}): RackSharing {
  return {
    isSharing: true,
    joinedAt: TEST_START_TIME,
    equipment: buildRackEquipment(),
    turns: [],
    queueEntries: [],
    ...overrides,
  };
}
