import { HistoryAmbiguityError } from '@rackmates/core/import/history/errors';
import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import { readHistoryTable, type HistoryTable } from '@rackmates/core/import/history/table';
import { parseHistoryTable, type ParsedHistory } from '@rackmates/core/import/historyParser';
import type { HistoryImport } from '@rackmates/core/models/imports';
import { MAX_HISTORY_FILE_BYTES } from '@rackmates/core/models/limits';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { truncateName } from '@rackmates/core/rules/splitEditing';
import { getNow, getServices } from '../../services/appServices';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { waitForPaint } from '../../utils/waitForPaint';
import { createAccountStore } from '../account/accountStore';
import { getMappingKey, type ImportJob } from './importJobStore';

/** Admits today's workout in a file that has no times, and stays within the server's limit. */
const MAX_FUTURE_MS = DAY_MS / 2;

export type FileErrorCode = 'too_large' | 'unknown_layout' | 'not_resumable';

interface PickedFile {
  uri: string;
  name: string;
  size?: number;
}

interface OpenFile {
  fileUri: string;
  table: HistoryTable;
  job: ImportJob;
}

export type ImportFlow =
  | { step: 'start'; fileErrorCode?: FileErrorCode; uploadError?: unknown }
  | ({ step: 'question'; ambiguity: HistoryAmbiguityError } & OpenFile)
  | ({ step: 'preview'; history: ParsedHistory } & OpenFile)
  | { step: 'upload' }
  | { step: 'done'; result: HistoryImport; duplicateCount: number };

/** Outside the screen, so that an upload continues while the user is elsewhere. */
export const useImportFlowStore = createAccountStore<ImportFlow>({ step: 'start' });

export function setImportFlow(flow: ImportFlow): void {
  useImportFlowStore.setState(flow, true);
}

/** Releases the parsed file. A running upload is not affected. */
export function resetImportFlow(): void {
  if (useImportFlowStore.getState().step !== 'upload') setImportFlow({ step: 'start' });
}

function parseOpenFile({ fileUri, table, job }: OpenFile): void {
  try {
    const history = parseHistoryTable(table, job.options);
    const workoutCount = history.workouts.length;
    setImportFlow({ step: 'preview', fileUri, table, job: { ...job, workoutCount }, history });
  } catch (error) {
    if (!(error instanceof HistoryAmbiguityError)) throw error;
    setImportFlow({ step: 'question', fileUri, table, job, ambiguity: error });
  }
}

export async function openHistoryFile({ uri, name, size = 0 }: PickedFile): Promise<void> {
  if (size > MAX_HISTORY_FILE_BYTES)
    return setImportFlow({ step: 'start', fileErrorCode: 'too_large' });
  const { fileStore, generateId } = getServices();
  const table = readHistoryTable(await fileStore.readText(uri));
  if (!table) return setImportFlow({ step: 'start', fileErrorCode: 'unknown_layout' });
  const job: ImportJob = {
    importId: generateId(),
    fileName: truncateName(name),
    options: { timeZone: getDeviceTimeZone(), maxTimestamp: getNow() + MAX_FUTURE_MS },
    mapping: {},
    workoutCount: 0,
    uploadedCount: 0,
  };
  parseOpenFile({ fileUri: uri, table, job });
}

export async function updateImportOptions(changes: Partial<ImportJob['options']>): Promise<void> {
  await waitForPaint();
  const flow = useImportFlowStore.getState();
  if (!('job' in flow)) return;
  parseOpenFile({ ...flow, job: { ...flow.job, options: { ...flow.job.options, ...changes } } });
}

/** `null` imports the exercise as a custom one. */
export function remapExercise(exercise: HistoryExercise, exerciseId: string | null): void {
  const flow = useImportFlowStore.getState();
  if (flow.step !== 'preview') return;
  const mapping = { ...flow.job.mapping, [getMappingKey(exercise)]: exerciseId };
  setImportFlow({ ...flow, job: { ...flow.job, mapping } });
}
