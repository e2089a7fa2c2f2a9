import {
  AccountFileError,
  collectExportContents,
  type ExportContents,
} from '@rackmates/core/import/account/exportContents';
import { importRoutes } from '@rackmates/core/models/imports';
import { IMPORTED_UPDATED_AT } from '@rackmates/core/models/measurements';
import { truncateName } from '@rackmates/core/rules/splitEditing';
import { importAccount } from '../../services/accountImport/accountImport';
import { readExportEntries } from '../../services/accountImport/exportReader';
import { getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';
import { getCurrentUser } from '../../stores/account/authStore';
import { getToday, importMeasurements } from '../../stores/body/measurements';
import { addProgressPhoto, PROGRESS_PHOTO_EDGE_PX } from '../../stores/body/progressPhotos';
import {
  useAccountImportStore,
  type AccountFile,
  type AccountImportFlow,
  type AccountImportJob,
} from '../../stores/import/accountImportStore';
import { showToast } from '../../stores/overlays/toastStore';
import { refreshBootstrap } from '../../stores/sync/bootstrapStore';
import { invalidateRoutes } from '../../stores/sync/queries';
import { encodePhoto } from '../device/photoPicker';
import { applySettings, createSettingsChange } from './importedSettings';

export function isAccountFile({ name, mimeType }: { name: string; mimeType?: string }): boolean {
  return /\.json$/i.test(name) || mimeType === 'application/json';
}

/** Shows `step` while `entries` are read. Any other change of the flow, such as a sign-out, cancels it. */
function startReading(step: 'checking' | 'importing', { uri, size }: AccountFile) {
  const ownFlow = { step };
  const isActive = (): boolean => useAccountImportStore.getState().flow === ownFlow;
  function assertActive(): void {
    if (!isActive()) throw new Error(`The account import was cancelled in step ${step}`);
  }
  useAccountImportStore.setState({ flow: ownFlow, progress: 0 });
  return {
    isActive,
    assertActive,
    entries: readExportEntries(getServices().fileStore.readChunks(uri), (readByteCount) => {
      assertActive();
      if (size) useAccountImportStore.setState({ progress: readByteCount / size });
    }),
    showFlow: (flow: AccountImportFlow | null): void => {
      if (isActive()) useAccountImportStore.setState({ flow });
    },
  };
}

export async function openAccountFile(file: AccountFile): Promise<void> {
  const { entries, isActive, showFlow } = startReading('checking', file);
  try {
    const contents = await collectExportContents(entries);
    showFlow({ step: 'preview', job: { importId: getServices().generateId(), file, contents } });
  } catch (error) {
    if (!isActive()) return;
    if (error instanceof AccountFileError)
      return showFlow({ step: 'refused', errorCode: error.code });
    showFlow(null);
    throw error;
  }
}

/** An account from before the log has a weight but no weigh-in. */
function addProfileWeighIn(contents: ExportContents): ExportContents {
  const { measurements, user } = contents;
  const hasWeighIns = measurements.some(({ metric }) => metric === 'bodyweight');
  if (hasWeighIns || user.bodyweightKg === null || getCurrentUser().bodyweightKg !== null)
    return contents;
  const weighIn = { date: getToday(), value: user.bodyweightKg, updatedAt: IMPORTED_UPDATED_AT };
  return { ...contents, measurements: [...measurements, { metric: 'bodyweight', ...weighIn }] };
}

/** Every part is idempotent, so after a failure the same job runs again. */
export async function startAccountImport(job: AccountImportJob): Promise<void> {
  const { importId, file } = job;
  const contents = addProfileWeighIn(job.contents);
  const { userId, training } = getSession();
  const { entries, assertActive, isActive, showFlow } = startReading('importing', file);
  try {
    await refreshBootstrap();
    const addedCount = await importAccount(
      {
        userId,
        training,
        importId,
        assertActive,
        apiClient: getServices().apiClient,
        fileName: truncateName(file.name),
        settings: createSettingsChange(contents.user),
        async addPhoto({ id, date }, jpegBase64) {
          const uri = await encodePhoto(
            `data:image/jpeg;base64,${jpegBase64}`,
            PROGRESS_PHOTO_EDGE_PX,
          );
          assertActive();
          await addProgressPhoto(uri, date, id);
        },
      },
      contents,
      entries,
    );
    assertActive();
    applySettings(contents.user);
    await importMeasurements(contents.measurements);
    showFlow({ step: 'done', addedCount, duplicateCount: contents.workoutCount - addedCount });
  } catch (error) {
    if (!isActive()) return;
    showFlow({ step: 'preview', job, error });
    // The user may be on another screen.
    showToast({ message: 'Import paused', isError: true });
  } finally {
    invalidateRoutes(importRoutes.listImports);
  }
}
