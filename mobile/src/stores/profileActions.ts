import { accountRoutes, type ProfileChanges } from '@rackmates/core/models/accounts';
import { getServices } from '../services/appServices';
import { applyUser } from './authStore';

export async function updateProfile(changes: ProfileChanges): Promise<void> {
  applyUser(await getServices().apiClient.request(accountRoutes.updateProfile, { body: changes }));
}
