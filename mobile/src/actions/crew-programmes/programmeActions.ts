import {
  crewProgrammeRoutes,
  type CrewProgramme,
  type CrewProgrammeInput,
} from '@rackmates/core/models/crewProgrammes';
import { countBadgeDays } from '@rackmates/core/rules/crewProgrammes/schedule';
import { findProgrammeCopy } from '@rackmates/core/rules/crewProgrammes/splits';
import { getNow, getServices } from '../../services/appServices';
import { isOutcomeUnknown } from '../../services/requestErrors';
import { refetchProgrammes } from '../../stores/crew-programmes/programmeQueries';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { activateSplit, useSplitsStore } from '../../stores/splits/splitsStore';
import { createSplitFromSnapshot } from '../splits/splitSnapshots';

/** Also refetches after a refusal, which usually means that the programme changed in the meantime. */
function sendCommand(
  routeName: `${'join' | 'leave' | 'end'}Programme`,
  programmeId: string,
): Promise<CrewProgramme> {
  return getServices()
    .apiClient.callRoute(crewProgrammeRoutes[routeName], { params: { programmeId } })
    .finally(refetchProgrammes);
}

export function startProgramme(
  programmeId: string,
  body: CrewProgrammeInput,
): Promise<CrewProgramme> {
  return getServices()
    .apiClient.callRoute(crewProgrammeRoutes.startProgramme, { params: { programmeId }, body })
    .finally(refetchProgrammes);
}

/** Returns the id of the user's copy, or `undefined` after showing why they cannot have one. */
async function ensureCopy({ id: programmeId, dayIds }: CrewProgramme): Promise<string | undefined> {
  const copy = findProgrammeCopy(useSplitsStore.getState().splits, dayIds);
  if (copy) return copy.id;
  const snapshot = await getServices().apiClient.callRoute(crewProgrammeRoutes.getProgrammeSplit, {
    params: { programmeId },
  });
  return createSplitFromSnapshot(programmeId, snapshot);
}

/** Makes the user's copy their active split. For a participant it restores a deleted copy. */
export async function joinProgramme(programme: CrewProgramme): Promise<void> {
  const splitId = await ensureCopy(programme);
  if (!splitId) return;
  await sendCommand('joinProgramme', programme.id).catch((error: unknown) => {
    // If only the response was lost, the board shows a participant and offers no second attempt.
    if (isOutcomeUnknown(error)) activateSplit(splitId);
    throw error;
  });
  activateSplit(splitId);
  showToast({ message: `${programme.name} is now your active split` });
}

export async function confirmLeaveProgramme({ id }: CrewProgramme): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Leave this programme?',
    message:
      'You come off the board and keep your copy of the split. If you come back, your days and starting maxes are still there.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay in',
    isDestructive: true,
  });
  if (isConfirmed) await sendCommand('leaveProgramme', id);
}

export async function confirmEndProgramme(programme: CrewProgramme): Promise<void> {
  const dayCount = countBadgeDays({ ...programme, endedAt: getNow(), isEndedEarly: true });
  const isConfirmed = await confirmAction({
    title: 'End it for everyone?',
    message: `The crew gets its recap now, and only those who have done ${dayCount} days get the badge.`,
    confirmLabel: 'End it now',
    cancelLabel: 'Keep going',
    isDestructive: true,
  });
  if (isConfirmed) await sendCommand('endProgramme', programme.id);
}
