import type { CrewProgramme, ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import type { MainLift } from '@rackmates/core/models/exercises';
import { computeCrewGainPercent } from '@rackmates/core/rules/crewProgrammes/board';
import {
  getLastDate,
  getWeekNumber,
  type ProgrammeSchedule,
} from '@rackmates/core/rules/crewProgrammes/schedule';
import dayjs from 'dayjs';
import { formatCount, formatPercentChange } from './format';

export const SHORT_LIFT_NAMES: Record<MainLift, string> = {
  squat: 'Squat',
  bench: 'Bench',
  deadlift: 'Deadlift',
  overheadPress: 'Press',
};

/** "Sunday 28 February" */
function formatLongDate(date: string): string {
  return dayjs(date).format('dddd D MMMM');
}

/** Returns the date that the programme has reached, which stays at an early end. */
export function getReachedDate(programme: CrewProgramme, today: string): string {
  if (programme.endedAt === null) return today;
  return programme.isEndedEarly
    ? dayjs(programme.endedAt).format('YYYY-MM-DD')
    : getLastDate(programme);
}

export function formatGainPercent(gainPercent: number | null): string {
  if (gainPercent === null) return '–';
  return gainPercent === 0 ? '0%' : formatPercentChange(gainPercent);
}

/** "Week 6 of 8" */
export function describeProgrammeStatus(programme: CrewProgramme, today: string): string {
  const { endedAt, isEndedEarly, weekCount } = programme;
  if (endedAt !== null) return isEndedEarly ? 'Ended early' : `${weekCount} weeks done`;
  const weekNumber = getWeekNumber(programme, today);
  return weekNumber === 0
    ? `Starts ${formatLongDate(programme.startDate)}`
    : `Week ${weekNumber} of ${weekCount}`;
}

export function describeProgrammeEnd(schedule: ProgrammeSchedule): string {
  return `Ends on ${formatLongDate(getLastDate(schedule))}, with a recap for the crew`;
}

export function countCrewDays({ standings }: ProgrammeBoard): number {
  return standings.reduce((sum, { completedDayCount }) => sum + completedDayCount, 0);
}

export function getProgrammeHeadline(board: ProgrammeBoard): string {
  const isRunning = board.endedAt === null;
  const gainPercent = computeCrewGainPercent(board.standings) ?? 0;
  if (gainPercent > 0) return `The crew ${isRunning ? 'is' : 'got'} ${gainPercent}% stronger`;
  const dayCount = countCrewDays(board);
  if (dayCount > 0) return `${formatCount(dayCount, 'day')} in the bank`;
  return isRunning ? 'One split, your own weights' : 'Nobody trained on it';
}

/** "4 lifters · you're in" */
export function describeParticipants(programme: CrewProgramme, viewerId: string): string {
  const { participantIds, endedAt } = programme;
  const lifters = formatCount(participantIds.length, 'lifter');
  if (endedAt !== null) return `${lifters} · see the recap`;
  if (participantIds.length === 0) return 'Be the first to join';
  return `${lifters} · ${participantIds.includes(viewerId) ? "you're in" : 'join any time'}`;
}
