import type { Profile } from '@rackmates/core/models/profiles';
import { publicUserSchema } from '@rackmates/core/models/users';
import { runOnConnection } from '../../infrastructure/database/transaction';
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
      const [{ workoutCount }, ranks, records, account] = await runOnConnection(
        database,
        (connection) =>
          Promise.all([
            personalRecords.getHistorySummary(connection, userId),
            personalRecords.listRanks(connection, userId),
            personalRecords.listRecords(connection, userId),
            users.findAccount(connection, { id: userId }),
          ]),
      );
      if (!account) throw createNotFoundError('userId', userId);
      // A return to `default` must look like never having left it.
      const { rankStandard = 'default' } = account.user;
      const exerciseIds = [...new Set(records.map(({ exerciseId }) => exerciseId))];
      const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
      return {
        user: publicUserSchema.parse(account.user),
        workoutCount,
        ranks,
        rankStandard,
        records,
        exercises: exerciseIds.map(getExercise),
      };
    },
  };
}
