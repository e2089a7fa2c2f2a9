import type {
  AccountFileError,
  ExportContents,
} from '@rackmates/core/import/account/exportContents';
import { createAccountStore } from '../account/accountStore';

export interface AccountFile {
  uri: string;
  name: string;
  size?: number;
}

export interface AccountImportJob {
  importId: string;
  file: AccountFile;
  contents: ExportContents;
}

export type AccountImportFlow =
  | { step: 'checking' | 'importing' }
  | { step: 'refused'; errorCode: AccountFileError['code'] }
  | { step: 'preview'; job: AccountImportJob; error?: unknown }
  | { step: 'done'; addedCount: number; duplicateCount: number };

/** Outside the screen, so that an import continues while the user is elsewhere. */
export const useAccountImportStore = createAccountStore<{
  flow: AccountImportFlow | null;
  /** The fraction of the file that the current step has read. */
  progress: number;
}>({ flow: null, progress: 0 });

/** A running import is not affected. */
export function resetAccountImport(): void {
  if (useAccountImportStore.getState().flow?.step !== 'importing')
    useAccountImportStore.setState({ flow: null });
}
