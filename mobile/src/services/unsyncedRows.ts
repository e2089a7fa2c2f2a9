/** The changes in the outbox, as rows of the JSON export. */
import type { ExportedRow } from '@rackmates/core/models/exports';
import type { MeasurementChange } from '@rackmates/core/models/measurements';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import { editTimesSchema } from '@rackmates/core/models/primitives';
import { shouldReplaceMeasurement } from '@rackmates/core/rules/measurementMerge';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import type { FileStore } from './device/fileStore';
import type { MeasurementQueue } from './history/measurementQueue';
import type { Replica } from './outbox/replica';
import type { Identified } from './outbox/types';
import type { TrainingSync } from './training/trainingSync';

export interface UnsyncedRow {
  section: string;
  /** The columns that identify the row in its section. */
  key: ExportedRow;
  /** Receives the server's row, if it has one. `null` leaves the row out. */
  buildRow: (stored?: ExportedRow) => ExportedRow | null | Promise<ExportedRow | null>;
}

interface UnsyncedSources {
  training: TrainingSync;
  measurements: Pick<MeasurementQueue, 'listChanges'>;
  fileStore: Pick<FileStore, 'readBytes'>;
}

/** A multiple of 3, so that no chunk but the last is padded. */
const BASE64_CHUNK_BYTES = 3 * 4096;

function encodeBase64(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES)
    text += btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES)));
  return text;
}

function listUnsyncedEntities(replica: Pick<Replica<Identified>, 'getRecords'>): Identified[] {
  return Object.values(replica.getRecords()).flatMap(({ entity, sync }) =>
    sync.status === 'synced' ? [] : entity,
  );
}

function listEntityRows(
  section: string,
  replica: Pick<Replica<Identified>, 'getRecords'>,
  { idColumn = 'id', hasContentColumn = false } = {},
): UnsyncedRow[] {
  return listUnsyncedEntities(replica).map((entity) => {
    const key = { [idColumn]: entity.id };
    const content = Object.fromEntries(
      Object.entries(entity).filter(
        ([field]) => field !== 'id' && !(field in editTimesSchema.shape),
      ),
    );
    const columns = { ...key, ...(hasContentColumn ? { content } : content) };
    return {
      section,
      key,
      buildRow: (stored) => (isTombstone(entity) ? null : { ...stored, ...columns }),
    };
  });
}

function createImageRow(photo: Identified, { training, fileStore }: UnsyncedSources): UnsyncedRow {
  const key = { id: photo.id };
  return {
    section: 'progressPhotoImages',
    key,
    async buildRow(stored) {
      if (isTombstone(photo)) return null;
      if (stored) return stored;
      const uri = await training.photoFiles.findFileUri(photo.id);
      return uri ? { ...key, jpegBase64: encodeBase64(await fileStore.readBytes(uri)) } : null;
    },
  };
}

function createMeasurementRow(change: MeasurementChange): UnsyncedRow {
  const { metric, date, value, updatedAt } = change;
  const [section, key, valueColumn] =
    metric === 'bodyweight'
      ? ['bodyweightEntries', { date }, 'weightKg']
      : ['bodyMeasurements', { metric, date }, 'value'];
  return {
    section,
    key,
    buildRow(stored) {
      const storedChange =
        stored && ({ ...stored, value: stored[valueColumn] } as MeasurementChange);
      if (stored && !shouldReplaceMeasurement(storedChange, change)) return stored;
      return value === null ? null : { ...key, [valueColumn]: value, updatedAt };
    },
  };
}

export function listUnsyncedRows(sources: UnsyncedSources): UnsyncedRow[] {
  const { customExercises, exercisePreferences, splits, personalEntities } = sources.training;
  return [
    ...listEntityRows('customExercises', customExercises),
    ...listEntityRows('exercisePreferences', exercisePreferences, { idColumn: 'exerciseId' }),
    ...listEntityRows('splits', splits),
    ...PERSONAL_ENTITY_KINDS.flatMap((kind) =>
      listEntityRows(`${kind}s`, personalEntities[kind], { hasContentColumn: true }),
    ),
    ...listUnsyncedEntities(personalEntities.progressPhoto).map((photo) =>
      createImageRow(photo, sources),
    ),
    ...sources.measurements.listChanges().map(createMeasurementRow),
  ];
}
