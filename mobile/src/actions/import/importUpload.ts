import { readHistoryTable } from '@rackmates/core/import/history/table';
import { buildImportBatches } from '@rackmates/core/import/historyBatches';
import { parseHistoryTable, type ParsedHistory } from '@rackmates/core/import/historyParser';
import { listRecentRoutines } from '@rackmates/core/import/routines';
import { importRoutes, type HistoryImport } from '@rackmates/core/models/imports';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getServices } from '../../services/appServices';
import { retryWhileBusy } from '../../services/backoff';
import { readHistorySheets } from '../../services/importFiles';
import { getSession } from '../../stores/account/accountSession';
import { getCurrentUser } from '../../stores/account/authStore';
import {
  importWeighIns,
  listNewWeighIns,
  undoWeighIns,
} from '../../stores/import/importedWeighIns';
import { setImportFlow } from '../../stores/import/importFlowStore';
import { getMappedId, useImportJobStore, type ImportJob } from '../../stores/import/importJobStore';
import { showToast } from '../../stores/overlays/toastStore';
import { invalidateRoutes } from '../../stores/sync/queries';
import { runTaskInTimeSlices } from '../../utils/runInTimeSlices';
import { revertSettings } from './importedSettings';

/** A batch can be a megabyte on a slow uplink. */
const BATCH_TIMEOUT_MS = MINUTE_MS;

function getStoredFileName({ importId }: ImportJob): string {
  return `${getCurrentUser().id}-import-${importId}.csv`;
}

/** Returns the file of the import that is running or was interrupted. */
export function listImportFileNames(): string[] {
  const { job } = useImportJobStore.getState();
  return job ? [getStoredFileName(job)] : [];
}

/** Sign-out unloads the job, which keeps the remaining batches out of the next account. */
function isCurrentJob({ importId }: ImportJob): boolean {
  return useImportJobStore.getState().job?.importId === importId;
}

/** Removes the job and its stored file. The workouts that it has uploaded stay until the import is undone. */
export async function closeImportJob(job: ImportJob): Promise<void> {
  useImportJobStore.setState({ job: null });
  await getServices().fileStore.deleteFile(getStoredFileName(job));
}

async function uploadBatches(job: ImportJob, history: ParsedHistory): Promise<void> {
  const { importId, fileName, mapping, workoutCount } = job;
  const exercises = history.exercises.map((entry) => getMappedId(mapping, entry) ?? entry.draft);
  let { uploadedCount } = job;
  const weighIns = await listNewWeighIns(history.bodyweights);
  const weighInDates = weighIns.map(({ date }) => date);
  const workouts = history.workouts.slice(uploadedCount);
  for (const batch of buildImportBatches(workouts, exercises, weighInDates)) {
    const input = {
      params: { importId },
      body: { ...batch, fileName, source: history.source },
      timeoutMs: BATCH_TIMEOUT_MS,
    };
    const result = await retryWhileBusy(async () =>
      isCurrentJob(job) ? getServices().apiClient.callRoute(importRoutes.importBatch, input) : null,
    );
    if (!result || !isCurrentJob(job)) return;
    uploadedCount += batch.workouts.length;
    if (uploadedCount < history.workouts.length) {
      useImportJobStore.setState({ job: { ...job, uploadedCount } });
    } else {
      await importWeighIns(weighIns);
      if (!isCurrentJob(job)) return;
      setImportFlow({
        step: 'done',
        result,
        duplicateCount: workoutCount - result.workoutCount,
        routines: listRecentRoutines(history.workouts),
        exercises,
      });
    }
  }
  await closeImportJob(job);
}

/** After a failure the job remains, so that the user can resume it. */
async function runUpload(job: ImportJob, history: ParsedHistory): Promise<void> {
  setImportFlow({ step: 'upload' });
  try {
    await uploadBatches(job, history);
  } catch (uploadError) {
    if (!isCurrentJob(job)) return;
    setImportFlow({ step: 'start', uploadError });
    // The user may be on another screen.
    showToast({ message: 'Import paused', isError: true });
  } finally {
    invalidateRoutes(importRoutes.listImports);
  }
}

export async function startImport(
  job: ImportJob,
  history: ParsedHistory,
  fileUri: string,
): Promise<void> {
  await getServices().fileStore.saveFile(getStoredFileName(job), fileUri);
  useImportJobStore.setState({ job });
  await runUpload(job, history);
}

export async function resumeImport(job: ImportJob): Promise<void> {
  const { fileStore } = getServices();
  const sheets = await readHistorySheets({
    uri: await fileStore.getFileUri(getStoredFileName(job)),
  });
  const table = await runTaskInTimeSlices(
    readHistoryTable(sheets[job.sheetIndex ?? 0]?.text ?? ''),
  );
  const history = await runTaskInTimeSlices(parseHistoryTable(table, job.options));
  // uploadedCount is an index into the workouts, so it is valid for the same parse result only.
  if (history.workouts.length !== job.workoutCount) {
    setImportFlow({ step: 'start', fileErrorCode: 'not_resumable' });
    return closeImportJob(job);
  }
  if (isCurrentJob(job)) await runUpload(job, history);
}

export async function undoImport({
  id: importId,
  weighInDates,
  settings,
}: HistoryImport): Promise<void> {
  const session = getSession();
  // An imported measurement that arrived after the undo would stay.
  if (session.history.measurements.listChanges().length > 0) await session.outbox.flushQueues();
  const input = { params: { importId }, timeoutMs: BATCH_TIMEOUT_MS };
  await retryWhileBusy(() => getServices().apiClient.callRoute(importRoutes.undoImport, input));
  invalidateRoutes(importRoutes.listImports);
  if (settings && session === getSession()) revertSettings(settings);
  if (weighInDates && session === getSession()) await undoWeighIns(weighInDates);
  const { job } = useImportJobStore.getState();
  if (job?.importId === importId) await closeImportJob(job);
}
