import { MAX_REPS } from '../../../models/limits';
import { DAY_MS, SECOND_MS } from '../../../rules/calendar';
import { convertFromKg } from '../../../rules/units';
import { assertWithinLimit } from '../../limits';
import type { TableRow } from '../csv';
import type { ConvertedCells, ConvertedTable } from './convertedTable';

/** The relative difference within which two weights are the same. */
const WEIGHT_TOLERANCE = 0.02;
/** A timed set is logged as five sets without a weight: calories, distance, speed, laps and seconds. */
const TIMED_SET = /(?:^|,)0x[\d.]+,0x([\d.]+),0x[\d.]+,0x[\d.]+,0x(\d+)/g;
const TIMED_SET_FIELD_COUNT = 5;
const LABELS: ConvertedCells = {
  startedAt: 'starttime or mydate',
  endedAt: 'endtime',
  workoutName: 'Routine day',
  exerciseName: 'ename',
  weight: 'Weight in logs',
  weightUnit: 'mass',
  reps: 'Reps in logs',
  setDuration: 'duration',
  distance: 'Distance in logs',
  setType: 'set_type',
  note: 'mynote',
  bodyweight: 'Profile weight',
};

interface SectionRecord {
  lineNumber: number;
  /** Returns the empty string for an unknown label. */
  getField: (label: string) => string;
}

/** Returns the records under each header that has `label`. Every header of the file has `_id` or `row_id`. */
function listRecords(rows: readonly TableRow[], label: string): SectionRecord[] {
  let labels: string[] = [];
  return rows.flatMap(({ lineNumber, cells }) => {
    if (
      cells[0]?.trim().startsWith('###') ||
      cells.some((cell) => /^\s*(?:row)?_id\s*$/i.test(cell))
    ) {
      labels = cells.map((cell) => cell.trim().toLowerCase());
      return [];
    }
    const recordLabels = labels;
    const getField = (name: string): string => cells[recordLabels.indexOf(name)]?.trim() ?? '';
    return labels.includes(label) ? { lineNumber, getField } : [];
  });
}

function indexRecords(
  records: readonly SectionRecord[],
  ...labels: string[]
): Map<string, SectionRecord> {
  return new Map(records.map((record) => [labels.map(record.getField).join(), record]));
}

/** A session that was entered afterwards has the time of entry, so only the log's date is right. */
function readTimes(date: string, session: SectionRecord | undefined): ConvertedCells {
  const [startedAt = '', endedAt = ''] = session
    ? ['starttime', 'endtime'].map(session.getField)
    : [];
  const isOnOtherDate =
    Math.abs(Number(startedAt) * SECOND_MS - Date.parse(`${date}T12:00Z`)) > DAY_MS;
  if (!Number(startedAt) || isOnOtherDate) return { startedAt: date };
  return { startedAt, endedAt: Number(endedAt) ? endedAt : '' };
}

/** The unit setting can have changed since a log was written, which its weight in pounds reveals. */
function findLogUnit(weight: number, weightLb: number): string | undefined {
  return (['lb', 'kg'] as const).find(
    (unit) =>
      Math.abs(weightLb / (unit === 'kg' ? convertFromKg(weight, 'lb') : weight) - 1) <
      WEIGHT_TOLERANCE,
  );
}

export function convertJefit(rows: readonly TableRow[]): ConvertedTable | undefined {
  const logs = listRecords(rows, 'ename');
  if (logs.length === 0) return undefined;
  const weightUnit = listRecords(rows, 'mass')[0]?.getField('mass');
  const sessionsById = indexRecords(listRecords(rows, 'starttime'), '_id');
  const daysById = indexRecords(listRecords(rows, 'package'), '_id');
  const setsByPosition = indexRecords(
    listRecords(rows, 'set_index'),
    'exercise_log_id',
    'set_index',
  );
  const notesByLog = indexRecords(listRecords(rows, 'mynote'), 'mydate', 'eid', 'belongsys');
  const cardioLogs = indexRecords(listRecords(rows, 'lap'), 'mydate', 'eid', 'duration');

  let setCount = 0;
  const setRows = logs.flatMap(({ lineNumber, getField }) => {
    const session = sessionsById.get(getField('belongsession'));
    const logCells: ConvertedCells = {
      ...readTimes(getField('mydate'), session),
      workoutName: daysById.get(session?.getField('day_id') ?? '')?.getField('name'),
      exerciseName: getField('ename'),
      note: notesByLog.get(['mydate', 'eid', 'belongsys'].map(getField).join())?.getField('mynote'),
      weightUnit,
    };
    const setTexts = getField('logs').replace(/,$/, '').split(',');
    assertWithinLimit('rows', (setCount += setTexts.length));
    const timedSets = [...getField('logs').matchAll(TIMED_SET)];
    const [firstText = '', , firstDuration] = timedSets[0] ?? [];
    const isDurationRecorded =
      setsByPosition.get(`${getField('_id')},0`)?.getField('duration') === firstDuration ||
      cardioLogs.has([getField('mydate'), getField('eid'), firstDuration].join());
    // Five sets of a bodyweight exercise have the same shape.
    const isTimed =
      timedSets.length === Math.floor(setTexts.length / TIMED_SET_FIELD_COUNT) &&
      firstText.startsWith('0') &&
      (/\.|^(?:0x0,){3}/.test(firstText) ||
        Number(firstDuration) > MAX_REPS ||
        (Number(firstDuration) > 0 && isDurationRecorded));
    if (isTimed) {
      return timedSets.map(([, distance, setDuration]) => ({
        lineNumber,
        cells: { ...logCells, distance, setDuration },
      }));
    }
    return setTexts.flatMap((setText, index) => {
      const [weight = '', reps = '', seconds] = setText.split('x');
      const set = setsByPosition.get(`${getField('_id')},${index}`);
      const cells: ConvertedCells = {
        ...logCells,
        weight,
        reps,
        weightUnit: findLogUnit(Number(weight), Number(set?.getField('weight_lbs'))) ?? weightUnit,
        setDuration: Number(reps) ? '' : (seconds ?? set?.getField('duration')),
        setType: set?.getField('set_type'),
      };
      // JEFIT pads a log with the sets that were planned and not done.
      if (reps !== '0' || Number(cells.setDuration)) return { lineNumber, cells };
      return index > 0 ? [] : { lineNumber, cells: { ...cells, weight: '' } };
    });
  });
  const bodyweightRows = listRecords(rows, 'waist').map(({ lineNumber, getField }) => ({
    lineNumber,
    cells: { startedAt: getField('mydate'), bodyweight: getField('weight'), weightUnit },
  }));
  return { source: 'jefit', labels: LABELS, rows: [...setRows, ...bodyweightRows] };
}
