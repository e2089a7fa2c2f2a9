import { APP_LINK_PREFIX } from '@rackmates/core/models/accounts';
import type { Crew } from '@rackmates/core/models/crews';
import { setStringAsync } from 'expo-clipboard';
import { getServices } from '../../services/appServices';
import { showToast } from '../../stores/overlays/toastStore';

export async function copyInviteCode({ code }: Crew): Promise<void> {
  await setStringAsync(code);
  showToast({ message: 'Code copied' });
}

export function shareInviteCode({ name, code }: Crew): Promise<void> {
  return getServices().shareGateway.shareText(
    `Join ${name} on Rackmates with the code ${code}: ${APP_LINK_PREFIX}join/${code}`,
  );
}
