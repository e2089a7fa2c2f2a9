import type { Profile } from '@rackmates/core/models/profiles';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { UsersService } from '../users/service';

export interface ProfilesService {
  getProfile: (viewerId: string, userId: string) => Promise<Profile>;
}

interface ProfilesDependencies extends Pick<Infrastructure, 'database'> {
  exercises: ExercisesService;
  memberships: MembershipsService;
  personalRecords: Pick<PersonalRecordsService, 'getHistorySummary' | 'listRanks' | 'listRecords'>;
  users: UsersService;
}

export function createProfilesService(dependencies: ProfilesDependencies): ProfilesService {
  const { database, exercises, memberships, personalRecords, users } = dependencies;
  return {
    async getProfile(viewerId, userId) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const [user] = await users.listPublicUsers(database, [userId]);
      if (!user) throw createNotFoundError('userId', userId);
      const { workoutCount } = await personalRecords.getHistorySummary(database, userId);
      const ranks = await personalRecords.listRanks(database, userId);
      // A return to `default` must look like never having left it.
      const { rankStandard = 'default' } = await users.getUser(database, userId);
      const records = await personalRecords.listRecords(database, userId);
      const exerciseIds = [...new Set(records.map(({ exerciseId }) => exerciseId))];
      const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
      return {
        user,
        workoutCount,
        ranks,
        rankStandard,
        records,
        exercises: exerciseIds.map(getExercise),
      };
    },
  };
}
