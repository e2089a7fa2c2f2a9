import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { createAccountStore } from '../account/accountStore';

export const useRestSoundStore = createAccountStore(
  { isEnabled: true },
  { key: DEVICE_SETTING_KEYS.restSound, getSchema: () => z.object({ isEnabled: z.boolean() }) },
);
