import { profileRoutes } from '@rackmates/core/models/profiles';
import type { Router } from '../../infrastructure/http/router';
import type { ProfilesService } from './service';

export function registerProfilesRoutes(
  { addRoute }: Router,
  { profiles }: { profiles: ProfilesService },
): void {
  addRoute(profileRoutes.getProfile, ({ userId, params }) =>
    profiles.getProfile(userId, params.userId),
  );
}
