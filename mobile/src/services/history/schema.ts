import type { CardState } from '@rackmates/core/models/cards';
import type { ImportState } from '@rackmates/core/models/changeFeeds';
import type { TrackingType } from '@rackmates/core/models/exercises';
import type { Measurement } from '@rackmates/core/models/measurements';
import type { PartnerMonth } from '@rackmates/core/models/profiles';
import type { Tombstone } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import type { RecordType } from '@rackmates/core/rules/recordValues';
import type { Period, Totals } from '@rackmates/core/rules/totals';
import type { SessionMetrics } from '@rackmates/core/statistics/metrics';
import type { Kysely } from 'kysely';

export interface EntitiesByKind {
  workout: Workout | (Tombstone & { importId?: string | null; deletedIds?: string[] });
  card: CardState;
  measurement: Measurement;
  import: ImportState & { revision: number };
}
export type HistoryKind = keyof EntitiesByKind;

export interface EntityRow {
  kind: HistoryKind;
  id: string;
  /** The server database that gave `synced` its `revision`. Revisions compare within one only. */
  epoch: string;
  revision: number;
  /** JSON of the version that the outbox still has to send. */
  pending: string | null;
  /** JSON of the server's latest known version. */
  synced: string | null;
}

export interface FeedRow {
  kind: HistoryKind;
  epoch: string;
  /** Every change up to this revision is stored; `null` until the first download is complete. */
  revision: number | null;
  /** The app version that could not read an item. Any other version repeats the download. */
  skippedByVersion: string | null;
  /** The remaining columns describe a download that is under way. */
  cursor: string | null;
  targetRevision: number | null;
  downloadedCount: number;
  remainingCount: number;
}

interface WorkoutKey {
  workoutId: string;
  startedAt: number;
}

/** The `exerciseId` of the totals of whole workouts. */
export const ALL_EXERCISES = '';
/** The `validUntil` of a record that is unbeaten. */
export const END_OF_TIME = Number.MAX_SAFE_INTEGER;

export interface HistoryTables {
  entities: EntityRow;
  feeds: FeedRow;
  /** Every exercise ever indexed, with the tracking type that its rows were derived from. */
  exercises: { id: string; trackingType: TrackingType };
  workouts: WorkoutKey & { date: string; volumeKg: number };
  /** `blocks`, `plans` and `recordCandidates` are JSON. */
  performances: WorkoutKey &
    SessionMetrics & {
      exerciseId: string;
      splitDayId: string | null;
      blocks: string;
      plans: string | null;
      recordCandidates: string;
    };
  /** The heaviest set per workout, exercise and rep count. */
  repMaxes: WorkoutKey & { exerciseId: string; reps: number; weightKg: number };
  /** Each workout's `listPaceRecords`. */
  paces: WorkoutKey & {
    exerciseId: string;
    minDistanceM: number;
    pace: number;
    distanceM: number;
    durationSec: number;
  };
  searchTerms: WorkoutKey & { term: string };
  /** Every step of every record progression; `record` is JSON. */
  records: WorkoutKey & {
    exerciseId: string;
    type: RecordType;
    validUntil: number;
    record: string;
  };
  /** Downloaded, and not derived. */
  partnerMonths: PartnerMonth;
  totals: Totals & { period: Period; startDate: string; exerciseId: string };
}

/** The database or an open transaction. */
export type HistoryDatabase = Kysely<HistoryTables>;

export const SOURCE_TABLE_NAMES = ['entities', 'feeds'];

export const SOURCE_SCHEMA = /* sql */ `
CREATE TABLE entities (
  kind TEXT NOT NULL, id TEXT NOT NULL, epoch TEXT NOT NULL, revision INTEGER NOT NULL,
  pending TEXT, synced TEXT,
  PRIMARY KEY (kind, id)
);
CREATE INDEX entities_pending ON entities (kind, id) WHERE pending IS NOT NULL;
CREATE INDEX entities_by_epoch ON entities (epoch, kind, id) WHERE synced IS NOT NULL;

CREATE TABLE feeds (
  kind TEXT PRIMARY KEY, epoch TEXT NOT NULL, revision INTEGER, skipped_by_version TEXT, cursor TEXT,
  target_revision INTEGER, downloaded_count INTEGER NOT NULL, remaining_count INTEGER NOT NULL
)`;

/**
 * Raise it when an entity gains a field, or when a table below or a rule that fills one changes.
 * Devices then derive the tables again at once, and repeat the download in the background.
 */
export const INDEX_VERSION = 4;

export const INDEX_SCHEMA = /* sql */ `
CREATE TABLE exercises (id TEXT PRIMARY KEY, tracking_type TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE workouts (
  workout_id TEXT PRIMARY KEY, started_at INTEGER NOT NULL, date TEXT NOT NULL,
  volume_kg REAL NOT NULL
) WITHOUT ROWID;
CREATE INDEX workouts_by_start ON workouts (started_at, workout_id);
CREATE INDEX workouts_by_date ON workouts (date);

CREATE TABLE performances (
  workout_id TEXT NOT NULL, exercise_id TEXT NOT NULL, started_at INTEGER NOT NULL,
  split_day_id TEXT, e1rm REAL, weight REAL, reps INTEGER, weight_reps INTEGER NOT NULL,
  plotted_max REAL, total_reps INTEGER, set_volume REAL, session_volume REAL, duration INTEGER,
  distance REAL, pace REAL, assistance REAL, blocks TEXT NOT NULL,
  plans TEXT, record_candidates TEXT NOT NULL
);
CREATE INDEX performances_by_workout ON performances (workout_id);
CREATE INDEX performances_by_exercise ON performances (exercise_id, started_at, workout_id);
CREATE INDEX performances_by_split_day
  ON performances (split_day_id, exercise_id, started_at, workout_id)
  WHERE split_day_id IS NOT NULL;
CREATE INDEX performances_by_set_volume ON performances (exercise_id, set_volume DESC, started_at)
  WHERE set_volume IS NOT NULL;
CREATE INDEX performances_by_session_volume ON performances (exercise_id, session_volume DESC, started_at)
  WHERE session_volume IS NOT NULL;
CREATE INDEX performances_by_duration ON performances (exercise_id, duration DESC, started_at)
  WHERE duration IS NOT NULL;
CREATE INDEX performances_by_distance ON performances (exercise_id, distance DESC, started_at)
  WHERE distance IS NOT NULL;
CREATE INDEX performances_by_assistance ON performances (exercise_id, assistance, started_at)
  WHERE assistance IS NOT NULL;

CREATE TABLE rep_maxes (
  workout_id TEXT NOT NULL, exercise_id TEXT NOT NULL, reps INTEGER NOT NULL,
  weight_kg REAL NOT NULL, started_at INTEGER NOT NULL,
  PRIMARY KEY (workout_id, exercise_id, reps)
) WITHOUT ROWID;
CREATE INDEX rep_maxes_by_weight ON rep_maxes (exercise_id, reps, weight_kg DESC, started_at);

CREATE TABLE paces (
  workout_id TEXT NOT NULL, exercise_id TEXT NOT NULL, min_distance_m REAL NOT NULL,
  pace REAL NOT NULL, distance_m REAL NOT NULL, duration_sec INTEGER NOT NULL,
  started_at INTEGER NOT NULL,
  PRIMARY KEY (workout_id, exercise_id, min_distance_m)
);
CREATE INDEX paces_by_pace ON paces (exercise_id, min_distance_m, pace, started_at);

CREATE TABLE search_terms (
  workout_id TEXT NOT NULL, term TEXT NOT NULL, started_at INTEGER NOT NULL,
  PRIMARY KEY (workout_id, term)
) WITHOUT ROWID;
CREATE INDEX search_terms_by_term ON search_terms (term, started_at);

CREATE TABLE records (
  workout_id TEXT NOT NULL, exercise_id TEXT NOT NULL, type TEXT NOT NULL,
  started_at INTEGER NOT NULL, valid_until INTEGER NOT NULL, record TEXT NOT NULL,
  PRIMARY KEY (workout_id, exercise_id, type)
);
CREATE INDEX records_by_validity ON records (valid_until, exercise_id);
CREATE INDEX records_by_start ON records (started_at);
CREATE INDEX records_of_e1rm ON records (exercise_id, started_at, valid_until) WHERE type = 'e1rm';

CREATE TABLE partner_months (
  start_date TEXT NOT NULL, user_id TEXT NOT NULL, workout_count INTEGER NOT NULL,
  PRIMARY KEY (start_date, user_id)
) WITHOUT ROWID;

CREATE TABLE totals (
  period TEXT NOT NULL, start_date TEXT NOT NULL, exercise_id TEXT NOT NULL,
  workout_count INTEGER NOT NULL, duration_sec INTEGER NOT NULL, set_count INTEGER NOT NULL,
  working_set_count INTEGER NOT NULL, rep_count INTEGER NOT NULL, volume_kg REAL NOT NULL,
  goal_workout_count INTEGER NOT NULL,
  PRIMARY KEY (period, start_date, exercise_id)
) WITHOUT ROWID;
CREATE INDEX totals_by_exercise ON totals (exercise_id, period, start_date)`;
