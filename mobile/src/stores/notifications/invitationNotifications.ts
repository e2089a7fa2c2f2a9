import { challengeRoutes } from '@rackmates/core/models/challenges';
import { getServices } from '../../services/appServices';
import type { PushNotification } from '../../services/device/pushGateway';
import { formatChallengeDuration, getChallengeTitle } from '../../utils/challengeText';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { useNotificationKindsStore } from '../settings/notificationKindsStore';
import { syncNotificationGroup } from './notificationLog';

let requestCount = 0;
let appliedRequestNumber = 0;

/** Notifies new 1v1 invitations, and withdraws the notifications of answered or expired ones. */
export async function notifyInvitations(
  source: Pick<PushNotification, 'isFromBackgroundTask'> = {},
): Promise<void> {
  const { apiClient, credentials } = getServices();
  const token = credentials.getToken();
  const requestNumber = ++requestCount;
  const { challenges } = await apiClient.callRoute(challengeRoutes.listInvitations);
  if (token !== credentials.getToken() || requestNumber < appliedRequestNumber) return;
  appliedRequestNumber = requestNumber;
  const notifications = challenges.flatMap(({ id, creator, ...terms }) =>
    creator && !getBlockedUserIds().has(creator.id)
      ? {
          ...source,
          id: `invitation:${id}`,
          title: `Challenge from ${creator.displayName}`,
          body: `${getChallengeTitle(terms)} · ${formatChallengeDuration(terms)}`,
          path: `challenges/${id}`,
        }
      : [],
  );
  syncNotificationGroup('invitations', notifications, {
    isEnabled: useNotificationKindsStore.getState().invitations,
  });
}
