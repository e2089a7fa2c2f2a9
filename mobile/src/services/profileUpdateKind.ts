import {
  accountRoutes,
  profileUpdateSchema,
  type ProfileUpdate,
} from '@rackmates/core/models/accounts';
import type { User } from '@rackmates/core/models/users';
import { z } from 'zod';
import type { ApiClient } from './apiClient';
import { PROFILE_UPDATE_KIND } from './outbox/recovery';
import type { EntityKind } from './outbox/types';

export interface QueuedProfileUpdate {
  id: string;
  changes: ProfileUpdate;
}

export function createProfileUpdateKind(
  apiClient: ApiClient,
): EntityKind<QueuedProfileUpdate, User> {
  return {
    name: PROFILE_UPDATE_KIND,
    queue: 'training',
    getSchema: () => z.object({ id: z.string(), changes: profileUpdateSchema }),
    describeEntity: () => 'Settings',
    sendEntity: ({ changes }) =>
      apiClient.callRoute(accountRoutes.updateProfile, { body: changes }),
  };
}
