import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { createAccountStore } from '../account/accountStore';

const createNotificationKindsSchema = () =>
  z.object({
    directMessages: z.boolean(),
    /** Includes replies. */
    mentions: z.boolean(),
    invitations: z.boolean(),
    crewMessages: z.boolean(),
  });
export type NotificationKind = keyof z.infer<ReturnType<typeof createNotificationKindsSchema>>;

export const useNotificationKindsStore = createAccountStore(
  { directMessages: true, mentions: true, invitations: true, crewMessages: true },
  { key: DEVICE_SETTING_KEYS.notificationKinds, getSchema: createNotificationKindsSchema },
);
