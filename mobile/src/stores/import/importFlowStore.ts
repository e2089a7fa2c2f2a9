import type { HistoryAmbiguityError } from '@rackmates/core/import/history/errors';
import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import type { HistoryTable } from '@rackmates/core/import/history/table';
import type { ParsedHistory } from '@rackmates/core/import/historyParser';
import type { ImportFileError } from '@rackmates/core/import/limits';
import type { FileSheet } from '@rackmates/core/import/workbook';
import type {
  HistoryImport,
  ImportedExercise,
  ImportedWorkout,
} from '@rackmates/core/models/imports';
import { createAccountStore } from '../account/accountStore';
import { getMappingKey, type ImportJob } from './importJobStore';

export type FileErrorCode = ImportFileError['code'] | 'empty' | 'not_resumable';

export interface OpenFile {
  fileUri: string;
  sheets: FileSheet[];
  /** The sheet at `job.sheetIndex`. */
  table: HistoryTable;
  job: ImportJob;
}

export type ImportFlow =
  | { step: 'start'; fileErrorCode?: FileErrorCode; uploadError?: unknown }
  | { step: 'reading'; stage: 'file' | 'sets'; progress: number }
  /** `previousFlow` is where Back leads. */
  | ({ step: 'columns'; previousFlow?: ImportFlow } & OpenFile)
  | ({ step: 'question'; ambiguity: HistoryAmbiguityError } & OpenFile)
  | ({ step: 'preview'; history: ParsedHistory } & OpenFile)
  | { step: 'upload' }
  | {
      step: 'done';
      result: HistoryImport;
      duplicateCount: number;
      /** Their blocks index `exercises`. */
      routines: ImportedWorkout[];
      exercises: ImportedExercise[];
    };

/** Outside the screen, so that an upload continues while the user is elsewhere. */
export const useImportFlowStore = createAccountStore<ImportFlow>({ step: 'start' });

export function setImportFlow(flow: ImportFlow): void {
  useImportFlowStore.setState(flow, true);
}

/** Releases the parsed file. A running upload is not affected. */
export function resetImportFlow(): void {
  if (useImportFlowStore.getState().step !== 'upload') setImportFlow({ step: 'start' });
}

/** `null` imports the exercise as a custom one. */
export function remapExercise(exercise: HistoryExercise, exerciseId: string | null): void {
  const flow = useImportFlowStore.getState();
  if (flow.step !== 'preview') return;
  const mapping = { ...flow.job.mapping, [getMappingKey(exercise)]: exerciseId };
  setImportFlow({ ...flow, job: { ...flow.job, mapping } });
}
