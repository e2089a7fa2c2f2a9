import type { Crew, CrewMember } from '../models/crews';
import type { GoalChange, GoalSchedule, WeekOutcome, WeekStatus } from '../models/weeks';
import { allowsAwayWeek, isMemberAway, partitionRequiredMembers } from './awayWeeks';
import { getWeekStartOfDate } from './calendar';
import { getWeekOutcome } from './streaks';
import {
  advanceGoalSchedule,
  countDaysLeft,
  getWorkoutCount,
  isFirstWeek,
  MIN_CREW_MEMBERS,
} from './weeks';

export interface MemberProgress {
  user: CrewMember;
  workoutCount: number;
  isMet: boolean;
  /** Whether the streak depends on this member in this week. */
  isRequired: boolean;
  isAway: boolean;
  awayWeekStarts: string[];
  /** The member would be required, but is away in a crew that allows it. */
  isExcused: boolean;
}

/** A crew's standing in the week of the viewer's local date. */
export interface CrewWeek {
  crew: Crew;
  weekStart: string;
  daysLeft: number;
  weeklyGoal: number;
  /** The goal edits that take effect after this week, and the goal of the last one. */
  goalChanges: GoalChange[];
  pendingGoal: number | null;
  streakWeeks: number;
  bestStreakWeeks: number;
  /** Whether being away excuses a member in this week. */
  allowsAway: boolean;
  endedStreak: WeekStatus['endedStreak'];
  isWaitingForMember: boolean;
  isFirstWeek: boolean;
  /** The outcome if the week closed with the current counts. */
  outcome: WeekOutcome;
  /** The viewer's week has rolled over, and the crew's previous week has not closed yet. */
  isPreviousWeekOpen: boolean;
  viewer: MemberProgress;
  /** The viewer comes first. */
  members: MemberProgress[];
  metCount: number;
  /** The members who are at the goal or not excused. */
  participantCount: number;
}

interface Viewer {
  userId: string;
  localDate: string;
  /** Counted on the device, so that it includes workouts that have not synced. */
  workoutCount: number;
}

/** Returns the schedule from the last closed week on. */
function getGoalSchedule(status: WeekStatus): GoalSchedule {
  const { previousWeeklyGoal, weeklyGoal, openWeekStart, goalChanges } = status;
  if (previousWeeklyGoal === null || previousWeeklyGoal === weeklyGoal) return status;
  return {
    weeklyGoal: previousWeeklyGoal,
    goalChanges: [{ effectiveWeekStart: openWeekStart, weeklyGoal }, ...goalChanges],
  };
}

/** Returns `null` when the viewer is not a member of `crew`. */
export function summarizeCrewWeek(
  crew: Crew,
  status: WeekStatus,
  { userId: viewerId, localDate, workoutCount: viewerWorkoutCount }: Viewer,
): CrewWeek | null {
  const weekStart = getWeekStartOfDate(localDate);
  const { weeklyGoal, goalChanges } = advanceGoalSchedule(getGoalSchedule(status), weekStart);
  const { requiredMembers, excusedMembers } = partitionRequiredMembers(status, weekStart);

  const members = crew.members.map((user): MemberProgress => {
    const member = status.members.find(({ userId }) => userId === user.id);
    const syncedCount = member ? getWorkoutCount(member, weekStart) : 0;
    const workoutCount = user.id === viewerId ? viewerWorkoutCount : syncedCount;
    return {
      user,
      workoutCount,
      isMet: workoutCount >= weeklyGoal,
      isRequired: requiredMembers.some(({ userId }) => userId === user.id),
      isAway: member !== undefined && isMemberAway(member, weekStart),
      awayWeekStarts: member?.awayWeekStarts ?? [],
      isExcused: excusedMembers.some(({ userId }) => userId === user.id),
    };
  });
  const viewer = members.find(({ user }) => user.id === viewerId);
  if (!viewer) return null;
  const results = {
    isFirstWeek: isFirstWeek(status.members, weekStart),
    progress: members.filter(({ isRequired }) => isRequired),
  };

  return {
    crew,
    weekStart,
    daysLeft: countDaysLeft(localDate),
    weeklyGoal,
    goalChanges,
    pendingGoal: goalChanges.at(-1)?.weeklyGoal ?? null,
    streakWeeks: status.streakWeeks,
    bestStreakWeeks: status.bestStreakWeeks ?? status.streakWeeks,
    allowsAway: allowsAwayWeek(status, weekStart),
    endedStreak: status.endedStreak,
    isWaitingForMember: members.length < MIN_CREW_MEMBERS,
    isFirstWeek: results.isFirstWeek,
    outcome: getWeekOutcome(results),
    isPreviousWeekOpen: status.openWeekStart < weekStart,
    viewer,
    members: [viewer, ...members.filter((member) => member !== viewer)],
    metCount: members.filter(({ isMet }) => isMet).length,
    participantCount: members.filter(({ isMet, isExcused }) => isMet || !isExcused).length,
  };
}
