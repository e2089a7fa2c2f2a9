/** Reads the members of the app's JSON export, whose sections hold database rows. */
import { z } from 'zod';
import {
  customExerciseSchema,
  exercisePreferenceSchema,
  type CustomExercise,
  type ExercisePreference,
} from '../../models/exercises';
import { EXPORT_FORMAT_VERSION } from '../../models/exports';
import {
  IMPORTED_UPDATED_AT,
  measurementChangeSchema,
  type MeasurementChange,
} from '../../models/measurements';
import { PERSONAL_ENTITIES, type PersonalEntityBase } from '../../models/personalEntities';
import {
  mapPersonalEntityKinds,
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from '../../models/personalEntityKinds';
import { idSchema } from '../../models/primitives';
import { splitSchema, type Split } from '../../models/splits';
import { userSchema } from '../../models/users';
import { workoutSchema } from '../../models/workouts';

export class AccountFileError extends Error {
  readonly code: 'not_export' | 'newer_version' | 'damaged';

  constructor(code: AccountFileError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

/** A member of the file's root object, or one row of a member that is an array. */
export interface ExportEntry {
  section: string;
  value: unknown;
}

const rowSchema = z.record(z.string(), z.unknown());
const exportedUserSchema = userSchema.pick({
  id: true,
  unit: true,
  restDefaultSec: true,
  bodyweightKg: true,
  rankStandard: true,
});
export const exportedWorkoutSchema = workoutSchema.extend({ status: z.literal('finished') });
export const exportedImageSchema = z.object({ id: idSchema, jpegBase64: z.string() });

/** Everything that an import restores, except the workouts and images, which are only counted. */
export interface ExportContents {
  user: z.infer<typeof exportedUserSchema>;
  workoutCount: number;
  imageCount: number;
  customExercises: CustomExercise[];
  exercisePreferences: ExercisePreference[];
  splits: Split[];
  personalEntities: Record<PersonalEntityKind, PersonalEntityBase[]>;
  measurements: MeasurementChange[];
}

export function parseEntry<Value>(
  schema: z.ZodType<Value>,
  { section, value }: ExportEntry,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AccountFileError('damaged', `${section}.${issue?.path.join('.')}: ${issue?.message}`);
}

/** A column is NULL where its entity omits an optional field. */
function parseRow<Value>(
  schema: z.ZodType<Value>,
  entry: ExportEntry,
  getFields: (row: Record<string, unknown>) => unknown = () => ({}),
): Value {
  const row = parseEntry(rowSchema, entry);
  const { shape } = schema as unknown as z.ZodObject<Record<string, z.ZodType>>;
  const columns = Object.entries(shape).flatMap(([key, fieldSchema]) =>
    key in row && (row[key] !== null || fieldSchema.safeParse(null).success)
      ? [[key, row[key]] as const]
      : [],
  );
  const value = Object.assign(Object.fromEntries(columns), getFields(row), { revision: 0 });
  return parseEntry(schema, { ...entry, value });
}

function addEntry(contents: Omit<ExportContents, 'user'>, entry: ExportEntry): void {
  const updatedAt = IMPORTED_UPDATED_AT;
  switch (entry.section) {
    case 'workouts':
      parseEntry(exportedWorkoutSchema, entry);
      contents.workoutCount += 1;
      break;
    case 'progressPhotoImages':
      parseEntry(exportedImageSchema, entry);
      contents.imageCount += 1;
      break;
    case 'customExercises':
      contents.customExercises.push(
        parseRow(customExerciseSchema, entry, () => ({ isMain: false })),
      );
      break;
    case 'exercisePreferences':
      contents.exercisePreferences.push(
        parseRow(exercisePreferenceSchema, entry, (row) => ({ id: row.exerciseId })),
      );
      break;
    case 'splits':
      contents.splits.push(parseRow(splitSchema, entry));
      break;
    case 'bodyweightEntries':
    case 'bodyMeasurements': {
      const {
        metric = 'bodyweight',
        date,
        weightKg,
        value = weightKg,
      } = parseEntry(rowSchema, entry);
      // An inferred entry has no date, and a deleted one no value.
      if (!date || value === null) break;
      const change = { metric, date, value, updatedAt };
      contents.measurements.push(parseEntry(measurementChangeSchema, { ...entry, value: change }));
      break;
    }
    default: {
      const kind = PERSONAL_ENTITY_KINDS.find((name) => `${name}s` === entry.section);
      if (!kind) break;
      const { schema } = PERSONAL_ENTITIES[kind];
      contents.personalEntities[kind].push(
        parseRow<PersonalEntityBase>(schema, entry, (row) => row.content),
      );
    }
  }
}

/** Validates the whole file, so that a bad one imports nothing. Rejects with `AccountFileError`. */
export async function collectExportContents(
  entries: AsyncIterable<ExportEntry>,
): Promise<ExportContents> {
  const contents: Omit<ExportContents, 'user'> = {
    workoutCount: 0,
    imageCount: 0,
    customExercises: [],
    exercisePreferences: [],
    splits: [],
    personalEntities: mapPersonalEntityKinds(() => []),
    measurements: [],
  };
  let user: ExportContents['user'] | undefined;
  let hasVersion = false;
  try {
    for await (const entry of entries) {
      if (entry.section === 'formatVersion') {
        const version = parseEntry(z.int().positive(), entry);
        hasVersion = true;
        if (version > EXPORT_FORMAT_VERSION)
          throw new AccountFileError('newer_version', `formatVersion ${version} is unknown`);
      } else if (entry.section === 'user') user = parseEntry(exportedUserSchema, entry);
      else addEntry(contents, entry);
    }
  } catch (error) {
    if (hasVersion || !(error instanceof AccountFileError)) throw error;
  }
  if (!hasVersion || !user)
    throw new AccountFileError('not_export', 'formatVersion or user is missing');
  return { ...contents, user };
}
