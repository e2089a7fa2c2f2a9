import type { Gym } from '@rackmates/core/models/gyms';
import {
  MAX_BARS_PER_GYM,
  MAX_DUMBBELLS_PER_GYM,
  MAX_PLATE_SIZES_PER_GYM,
} from '@rackmates/core/models/limits';
import type { Unit } from '@rackmates/core/models/primitives';
import { createGymDraft } from '@rackmates/core/rules/gyms';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { getServices } from '../../services/appServices';
import { selectGym } from '../../stores/gyms/gymsStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import {
  createPersonalEntity,
  deletePersonalEntity,
  updatePersonalEntity,
} from '../../stores/sync/personalEntitiesStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

/** Creates a gym with typical equipment, makes it the current one and opens it. */
export function addGym(name: string, unit: Unit): void {
  const gymId = getServices().generateId();
  createPersonalEntity('gym', gymId, { ...createGymDraft(name, unit), activatedAt: null });
  selectGym(gymId);
  // A sheet that is still open when its screen is covered asks to discard its form.
  runAfterPaint(() => openScreen('Gym', { gymId }));
}

export async function confirmDeleteGym({ id, name }: Gym): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete ${name}?`,
    message: 'Your workouts stay as they are.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  goBack();
  deletePersonalEntity('gym', id);
}

const LIST_LIMITS = {
  barWeights: { maxCount: MAX_BARS_PER_GYM, noun: 'bars' },
  plates: { maxCount: MAX_PLATE_SIZES_PER_GYM, noun: 'plate sizes' },
  dumbbellWeights: { maxCount: MAX_DUMBBELLS_PER_GYM, noun: 'pairs of dumbbells' },
};

/** A list past its limit is refused with a message. */
export function changeEquipment<Field extends keyof typeof LIST_LIMITS>(
  gymId: string,
  field: Field,
  items: Gym[Field],
): void {
  const { maxCount, noun } = LIST_LIMITS[field];
  if (items.length <= maxCount) updatePersonalEntity('gym', gymId, { [field]: items });
  else showToast({ message: `A gym holds up to ${maxCount} ${noun}.`, isError: true });
}
