import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { createAccountStore } from '../account/accountStore';

const notificationKindsSchema = z.object({
  directMessages: z.boolean(),
  /** Includes replies. */
  mentions: z.boolean(),
  invitations: z.boolean(),
  crewMessages: z.boolean(),
});
export type NotificationKind = keyof z.infer<typeof notificationKindsSchema>;

export const useNotificationKindsStore = createAccountStore(
  { directMessages: true, mentions: true, invitations: true, crewMessages: true },
  { key: DEVICE_SETTING_KEYS.notificationKinds, schema: notificationKindsSchema },
);
