import type { Unit } from '@rackmates/core/models/primitives';
import type { RankStandard } from '@rackmates/core/models/users';
import { computeRanks, listRankUps } from '@rackmates/core/rules/ranks';
import type { Recap } from '@rackmates/core/statistics/recap';
import dayjs from 'dayjs';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { formatCount, formatDuration, formatInteger, formatVolume } from '../../utils/format';
import { appendStandard, formatRecordSet, getLiftName, getTierName } from '../records/recordLabels';

const MAX_ROW_COUNT = 5;

interface RecapRow {
  label: string;
  value: string;
  /** Shows that rank's emblem. */
  tier?: number;
}

export interface RecapPage {
  topic: string;
  headline: string;
  caption: string;
  rows: RecapRow[];
}

export interface Partner {
  name: string;
  workoutCount: number;
}

interface RecapContext {
  recapId: string;
  /** The period has not ended. */
  isOngoing: boolean;
  unit: Unit;
  bodyweightKg: number | null;
  rankStandard?: RankStandard;
  partners: readonly Partner[];
}

type BuildPage = (recap: Recap, context: RecapContext) => RecapPage | null;

const isYear = (recapId: string): boolean => !recapId.includes('-');

/** "2026", or a month in `monthFormat`. */
export function formatRecapPeriod(recapId: string, monthFormat = 'MMMM YYYY'): string {
  return isYear(recapId) ? recapId : dayjs(`${recapId}-01`).format(monthFormat);
}

function listAmountRows({ repCount, volumeKg }: Recap['totals'], unit: Unit): RecapRow[] {
  return [
    ...(repCount > 0 ? [{ label: 'Reps', value: formatInteger(repCount) }] : []),
    ...(volumeKg > 0 ? [{ label: 'Volume', value: formatVolume(volumeKg, unit) }] : []),
  ];
}

function compareWorkoutCounts(
  { totals, previousTotals }: Recap,
  { recapId, isOngoing }: RecapContext,
): string {
  const difference = totals.workoutCount - previousTotals.workoutCount;
  const previousPeriod = `the ${isYear(recapId) ? 'year' : 'month'} before`;
  if (isOngoing) return 'And counting';
  if (previousTotals.workoutCount === 0) return 'You showed up';
  if (difference === 0) return `As many as ${previousPeriod}`;
  return `${Math.abs(difference)} ${difference > 0 ? 'more' : 'fewer'} than ${previousPeriod}`;
}

const buildTotalsPage: BuildPage = (recap, context) => {
  const { workoutCount, durationSec, setCount } = recap.totals;
  return {
    topic: 'Totals',
    headline: formatCount(workoutCount, 'workout'),
    caption: compareWorkoutCounts(recap, context),
    rows: [
      ...(durationSec > 0 ? [{ label: 'Time', value: formatDuration(durationSec) }] : []),
      { label: 'Sets', value: formatInteger(setCount) },
      ...listAmountRows(recap.totals, context.unit),
    ],
  };
};

const buildRecordsPage: BuildPage = ({ prCount, headlineRecords }, { unit }) =>
  prCount === 0
    ? null
    : {
        topic: 'Records',
        headline: formatCount(prCount, 'record'),
        caption: `In ${formatCount(headlineRecords.length, 'exercise')}`,
        rows: headlineRecords.slice(0, MAX_ROW_COUNT).map((record) => {
          const { name, trackingType } = getExercise(record.exerciseId);
          return { label: name, value: formatRecordSet(record, trackingType, unit) };
        }),
      };

const buildRanksPage: BuildPage = (recap, { bodyweightKg, rankStandard }) => {
  // A user who removed the weight from their profile is ranked without the log.
  const selectBodyweightKg = (loggedKg: number | null): number | null =>
    bodyweightKg === null ? null : (loggedKg ?? bodyweightKg);
  const ranks = computeRanks(
    recap.finalRecords,
    selectBodyweightKg(recap.finalBodyweightKg),
    rankStandard,
  );
  const rankUps = listRankUps(
    computeRanks(recap.initialRecords, selectBodyweightKg(recap.initialBodyweightKg), rankStandard),
    ranks,
  );
  if (ranks.every(({ tier }) => tier === 0)) return null;
  return {
    topic: 'Ranks',
    headline: rankUps.length > 0 ? formatCount(rankUps.length, 'new rank') : 'Your ranks',
    caption: appendStandard(
      rankUps.map(({ lift }) => getLiftName(lift)).join(', ') || 'The next one is waiting',
      rankStandard,
    ),
    rows: ranks.map(({ lift, tier }) => ({
      label: getLiftName(lift),
      value: getTierName(tier),
      tier,
    })),
  };
};

const buildFavoritePage: BuildPage = ({ favoriteExercise, totals }, { unit }) =>
  favoriteExercise && {
    topic: 'Favourite lift',
    headline: getExercise(favoriteExercise.exerciseId).name,
    caption: `In ${favoriteExercise.workoutCount} of ${formatCount(totals.workoutCount, 'workout')}`,
    rows: [
      { label: 'Working sets', value: formatInteger(favoriteExercise.workingSetCount) },
      ...listAmountRows(favoriteExercise, unit),
    ],
  };

const buildPartnersPage: BuildPage = (_, { partners: [partner, ...otherPartners] }) =>
  partner
    ? {
        topic: 'Training partners',
        headline: partner.name,
        caption: `${formatCount(partner.workoutCount, 'workout')} together`,
        rows: otherPartners.slice(0, MAX_ROW_COUNT).map(({ name, workoutCount }) => ({
          label: name,
          value: formatCount(workoutCount, 'workout'),
        })),
      }
    : null;

/** Omits the pages that would have nothing to say. */
export function buildRecapPages(recap: Recap, context: RecapContext): RecapPage[] {
  return [
    buildTotalsPage,
    buildRecordsPage,
    buildRanksPage,
    buildFavoritePage,
    buildPartnersPage,
  ].flatMap((buildPage) => buildPage(recap, context) ?? []);
}
