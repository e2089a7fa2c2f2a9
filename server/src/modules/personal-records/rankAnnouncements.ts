import type { MainLift } from '@rackmates/core/models/exercises';
import type { Rank } from '@rackmates/core/models/records';
import type { User } from '@rackmates/core/models/users';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { getLiftRank, getRankTier, listRankUps } from '@rackmates/core/rules/ranks';
import type { RankAnnouncement } from './rankRepository';

/** A bodyweight that is changed again within this time was a typing error. */
const BODYWEIGHT_CORRECTION_MS = DAY_MS;

export type RankCause =
  /** `workoutRanks` is computed from the sets of that workout alone. */
  | { type: 'workout'; refId: string; workoutRanks: readonly Rank[] }
  | { type: 'bodyweight'; refId: string }
  | { type: 'import' };

export interface RankChange {
  user: User;
  cause: RankCause;
  previousRanks: readonly Rank[];
  ranks: readonly Rank[];
  now: number;
}

function getTierAtBodyweight(
  ranks: readonly Rank[],
  lift: MainLift,
  bodyweightKg: number | null,
): number {
  return getRankTier({ ...getLiftRank(ranks, lift), bodyweightKg });
}

/** Uses the bodyweight at the announcement, so that gaining weight later retracts nothing. */
function getSupportedTier(
  announcement: RankAnnouncement,
  { cause, ranks, now }: RankChange,
): number {
  const { refId, lift, tier, bodyweightKg, announcedAt } = announcement;
  if (announcement.isFromWorkout) {
    const isEdited = cause.type === 'workout' && cause.refId === refId;
    return isEdited ? getTierAtBodyweight(cause.workoutRanks, lift, bodyweightKg) : tier;
  }
  const isCorrection =
    cause.type === 'bodyweight' && now - announcedAt.getTime() < BODYWEIGHT_CORRECTION_MS;
  return isCorrection
    ? getLiftRank(ranks, lift).tier
    : getTierAtBodyweight(ranks, lift, bodyweightKg);
}

function isAnnounced(
  announcements: readonly RankAnnouncement[],
  { lift, tier }: Pick<Rank, 'lift' | 'tier'>,
): boolean {
  return announcements.some((other) => other.lift === lift && other.tier === tier);
}

/** Lowers or drops the announcements that are no longer true. */
function reviseAnnouncements(
  announcements: readonly RankAnnouncement[],
  change: RankChange,
): RankAnnouncement[] {
  const isSupported = (announcement: RankAnnouncement): boolean =>
    getSupportedTier(announcement, change) >= announcement.tier;
  const revised = announcements.filter(isSupported);
  for (const announcement of announcements.filter((other) => !isSupported(other))) {
    const lowered = { ...announcement, tier: getSupportedTier(announcement, change) };
    if (lowered.tier > lowered.previousTier && !isAnnounced(revised, lowered)) {
      revised.push(lowered);
    }
  }
  return revised;
}

/** Returns the announcements after `change`. Unchanged ones keep their identity. */
export function computeAnnouncements(
  previousAnnouncements: readonly RankAnnouncement[],
  change: RankChange,
): RankAnnouncement[] {
  const { user, cause, previousRanks, ranks, now } = change;
  let announcements = reviseAnnouncements(previousAnnouncements, change);
  if (cause.type === 'import') return announcements;
  for (const { lift, tier } of listRankUps(previousRanks, ranks)) {
    // A jump over several tiers announced each of them.
    const isRepeat = announcements.some(
      (other) => other.lift === lift && other.previousTier < tier && tier <= other.tier,
    );
    if (isRepeat) continue;
    const replaced = announcements.find(
      (other) => other.lift === lift && other.refId === cause.refId,
    );
    announcements = announcements.filter((other) => other !== replaced);
    announcements.push({
      refId: cause.refId,
      lift,
      tier,
      userId: user.id,
      isFromWorkout: cause.type === 'workout',
      previousTier: Math.min(replaced?.previousTier ?? tier, getLiftRank(previousRanks, lift).tier),
      bodyweightKg: user.bodyweightKg,
      announcedAt: new Date(now),
    });
  }
  return announcements;
}
