import { isLayoutRecognized } from '@rackmates/core/import/history/columns';
import { HistoryAmbiguityError } from '@rackmates/core/import/history/errors';
import { readHistoryTable, type HistoryTable } from '@rackmates/core/import/history/table';
import { parseHistoryTable } from '@rackmates/core/import/historyParser';
import { ImportFileError } from '@rackmates/core/import/limits';
import type { Task } from '@rackmates/core/import/tasks';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { truncateName } from '@rackmates/core/rules/splitEditing';
import { getNow, getServices } from '../../services/appServices';
import { readHistorySheets } from '../../services/importFiles';
import {
  setImportFlow,
  useImportFlowStore,
  type ImportFlow,
  type OpenFile,
} from '../../stores/import/importFlowStore';
import type { ImportJob } from '../../stores/import/importJobStore';
import { runTaskInTimeSlices } from '../../utils/runInTimeSlices';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { waitForPaint } from '../../utils/waitForPaint';
import { pickDocument } from '../device/documentPicker';
import { isAccountFile, openAccountFile } from './accountFile';

/** Admits today's workout in a file that has no times, and stays within the server's limit. */
const MAX_FUTURE_MS = DAY_MS / 2;

type TaskRunner = <Result>(stage: 'file' | 'sets', task: Task<Result>) => Promise<Result>;

/** Shows the flow that `computeFlow` returns, and its progress meanwhile. Any other change of the flow cancels it. */
async function advanceFlow(
  computeFlow: (runTask: TaskRunner) => Promise<ImportFlow>,
): Promise<void> {
  let ownFlow = useImportFlowStore.getState();
  const isCancelled = (): boolean => useImportFlowStore.getState() !== ownFlow;
  const showFlow = (flow: ImportFlow): void => {
    if (isCancelled()) throw new Error('The import flow changed while a file was parsed');
    ownFlow = flow;
    setImportFlow(flow);
  };
  try {
    showFlow(
      await computeFlow((stage, task) =>
        runTaskInTimeSlices(task, (progress) => showFlow({ step: 'reading', stage, progress })),
      ),
    );
  } catch (error) {
    if (isCancelled()) return;
    const fileErrorCode = error instanceof ImportFileError ? error.code : undefined;
    setImportFlow({ step: 'start', fileErrorCode });
    if (!fileErrorCode) throw error;
  }
}

async function parseOpenFile(
  { fileUri, sheets, table, job }: OpenFile,
  runTask: TaskRunner,
): Promise<ImportFlow> {
  const file = { fileUri, sheets, table, job };
  if (!job.options.columnRoles && !isLayoutRecognized(table.columns))
    return { ...file, step: 'columns' };
  try {
    const history = await runTask('sets', parseHistoryTable(table, job.options));
    return {
      ...file,
      step: 'preview',
      history,
      job: { ...job, workoutCount: history.workouts.length },
    };
  } catch (error) {
    if (!(error instanceof HistoryAmbiguityError)) throw error;
    return { ...file, step: 'question', ambiguity: error };
  }
}

export async function chooseHistoryFile(): Promise<void> {
  const file = await pickDocument();
  if (!file) return;
  if (isAccountFile(file)) return openAccountFile(file);
  await advanceFlow(async (runTask) => {
    const sheets = await readHistorySheets(file);
    // The first sheet with a known layout, or else the longest.
    let best: { table: HistoryTable; sheetIndex: number } | undefined;
    for (const [sheetIndex, { text }] of sheets.entries()) {
      const table = await runTask('file', readHistoryTable(text));
      const isRecognized = table.rows.length > 0 && isLayoutRecognized(table.columns);
      if (isRecognized || table.rows.length > (best?.table.rows.length ?? 0))
        best = { table, sheetIndex };
      if (isRecognized) break;
    }
    if (!best || best.table.columns.length < 2) return { step: 'start', fileErrorCode: 'empty' };
    const job: ImportJob = {
      importId: getServices().generateId(),
      fileName: truncateName(file.name),
      sheetIndex: best.sheetIndex,
      options: { timeZone: getDeviceTimeZone(), maxTimestamp: getNow() + MAX_FUTURE_MS },
      mapping: {},
      workoutCount: 0,
      uploadedCount: 0,
    };
    return parseOpenFile({ fileUri: file.uri, sheets, table: best.table, job }, runTask);
  });
}

export async function selectImportSheet(sheetIndex: number): Promise<void> {
  const flow = useImportFlowStore.getState();
  if (!('job' in flow)) return;
  const job = { ...flow.job, sheetIndex, options: { ...flow.job.options, columnRoles: undefined } };
  await advanceFlow(async (runTask) => {
    const table = await runTask('file', readHistoryTable(flow.sheets[sheetIndex]?.text ?? ''));
    return parseOpenFile({ ...flow, table, job }, runTask);
  });
}

export async function updateImportOptions(changes: Partial<ImportJob['options']>): Promise<void> {
  await waitForPaint();
  const flow = useImportFlowStore.getState();
  if (!('job' in flow)) return;
  const job = { ...flow.job, options: { ...flow.job.options, ...changes } };
  await advanceFlow((runTask) => parseOpenFile({ ...flow, job }, runTask));
}

export function openColumnEditor(): void {
  const flow = useImportFlowStore.getState();
  if ('job' in flow) setImportFlow({ ...flow, step: 'columns', previousFlow: flow });
}
