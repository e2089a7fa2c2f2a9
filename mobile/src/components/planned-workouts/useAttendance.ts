import type { PublicUser } from '@rackmates/core/models/users';
import { listOccurrenceAnswers } from '@rackmates/core/rules/plannedWorkouts/attendance';
import type { Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { useCurrentUserId } from '../../stores/account/authStore';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { formatAttendees } from '../../utils/plannedWorkoutText';

interface Attendance {
  /** `undefined` until the viewer has answered. */
  isViewerIn: boolean | undefined;
  /** Both lists leave out the viewer and blocked users. */
  usersIn: PublicUser[];
  usersOut: PublicUser[];
  summary: string;
}

export function useAttendance(occurrence: Occurrence): Attendance {
  const viewerId = useCurrentUserId();
  const crews = useCrews();
  const blockedUserIds = useBlockedUserIds();
  const answers = listOccurrenceAnswers(occurrence);
  const listUsers = (isIn: boolean): PublicUser[] =>
    answers
      .filter((answer) => answer.isIn === isIn)
      .filter(({ userId }) => userId !== viewerId && !blockedUserIds.has(userId))
      .flatMap(({ userId }) => findPublicUser(crews, userId) ?? []);
  const isViewerIn = answers.find(({ userId }) => userId === viewerId)?.isIn;
  const usersIn = listUsers(true);
  const summary = formatAttendees(
    isViewerIn ?? false,
    usersIn.map(({ displayName }) => displayName),
  );
  return { isViewerIn, usersIn, usersOut: listUsers(false), summary };
}
