import type { Crew } from '@rackmates/core/models/crews';
import { INVITATION_PATH } from '@rackmates/core/models/linkPaths';
import { setStringAsync } from 'expo-clipboard';
import { getServices } from '../../services/appServices';
import { showToast } from '../../stores/overlays/toastStore';

export async function copyInviteCode({ code }: Crew): Promise<void> {
  await setStringAsync(code);
  showToast({ message: 'Code copied' });
}

/** Returns `undefined` until the crew's token has been downloaded. */
export function findInviteUrl({ inviteToken }: Crew): string | undefined {
  return (
    inviteToken &&
    getServices().apiClient.buildUrl(INVITATION_PATH, { params: { token: inviteToken } })
  );
}

export function shareInviteCode(crew: Crew): Promise<void> {
  const inviteUrl = findInviteUrl(crew);
  const text = `Join ${crew.name} on Rackmates with the code ${crew.code}`;
  return getServices().shareGateway.shareText(inviteUrl ? `${text}: ${inviteUrl}` : text);
}
