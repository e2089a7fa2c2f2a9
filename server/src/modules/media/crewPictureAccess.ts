import type { Database } from '../../infrastructure/database/database';

/** Returns whether the viewer is in the crew whose picture `mediaId` is, or `undefined` for any other image. */
export async function findCrewPictureAccess(
  database: Database,
  viewerId: string,
  mediaId: string,
): Promise<boolean | undefined> {
  const crew = await database
    .selectFrom('crews')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.crewId', '=', 'crews.id').on('memberships.userId', '=', viewerId),
    )
    .select('memberships.role')
    .where('crews.pictureId', '=', mediaId)
    .executeTakeFirst();
  return crew && crew.role !== null;
}
