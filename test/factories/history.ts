import { DAY_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from './time';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const SETS_PER_EXERCISE = 4;

/** Each exercise has its working weight at the end of the history. */
const TRAINING_DAYS: [name: string, exercises: Record<string, number>][] = [
  [
    'Push day',
    {
      'Bench Press (Barbell)': 87.5,
      'Overhead Press (Barbell)': 42.5,
      'Incline Bench Press (Dumbbell)': 30,
      'Lateral Raise (Dumbbell)': 12.5,
      'Triceps Extension (Cable)': 35,
      'Garage Band Press': 20,
    },
  ],
  [
    'Pull day',
    {
      'Deadlift (Barbell)': 127.5,
      'Pull Up': 0,
      'Bent Over Row (Barbell)': 75,
      'Lat Pulldown (Cable)': 65,
      'Face Pull (Cable)': 25,
      'Bicep Curl (Dumbbell)': 15,
    },
  ],
  [
    'Leg day',
    {
      'Squat (Barbell)': 112.5,
      'Romanian Deadlift (Barbell)': 95,
      'Leg Press': 200,
      'Leg Extension (Machine)': 60,
      'Seated Leg Curl (Machine)': 50,
      'Standing Calf Raise (Machine)': 80,
    },
  ],
];

interface StrongCsvOptions {
  workoutCount: number;
  /** Scales every weight. */
  strengthFactor?: number;
  /** The time of the latest workout. */
  endTime?: number;
  intervalMs?: number;
  /** Keeps only each day's first exercises. */
  exerciseCount?: number;
}

/** A Strong export without a unit: 24 sets per workout, with weights that rise in waves. */
export function buildStrongCsv({
  workoutCount,
  strengthFactor = 1,
  endTime = TEST_START_TIME - DAY_MS,
  intervalMs = 2 * DAY_MS,
  exerciseCount,
}: StrongCsvOptions): string {
  const rows = Array.from({ length: workoutCount }, (_, workoutIndex) => {
    const remainingCount = workoutCount - 1 - workoutIndex;
    const [name, exercises = {}] = TRAINING_DAYS[workoutIndex % TRAINING_DAYS.length] ?? [];
    const startTime = new Date(endTime - remainingCount * intervalMs).toISOString();
    const date = startTime.slice(0, 19).replace('T', ' ');
    const progress = 1 - (0.35 * remainingCount) / workoutCount + Math.sin(workoutIndex / 5) / 60;
    const exerciseEntries = Object.entries(exercises).slice(0, exerciseCount);
    return exerciseEntries.flatMap(([exerciseName, finalWeight]) => {
      const weight = Math.round((finalWeight * progress * strengthFactor) / 2.5) * 2.5;
      return Array.from(
        { length: SETS_PER_EXERCISE },
        (_, setIndex) =>
          `${date},"${name}",58m,"${exerciseName}",${setIndex + 1},${weight},5,0,0,"","",`,
      );
    });
  });
  return [HEADER, ...rows.flat()].join('\n');
}
