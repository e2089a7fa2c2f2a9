import { reconstructRows } from '@rackmates/core/import/plan/pageLayout';
import { isLikelyPlan, parsePlanLines } from '@rackmates/core/import/plan/planParser';
import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../../stores/account/accountStore';
import { addPlanPage } from '../../stores/plan-import/planImportStore';
import { pickPhoto, recoverPickedPhoto, type PhotoSource } from '../device/photoPicker';

/** Keeps the characters of a full page above the 16 pixels that ML Kit needs. */
const MAX_PHOTO_EDGE_PX = 2400;

/** `idle` shows the draft, or the choice of a source when there is none. */
export type PlanInputStep = 'idle' | 'typing' | 'scanning' | 'unreadable';

export const usePlanInputStore = createAccountStore<{ step: PlanInputStep }>({ step: 'idle' });

const useScanStore = createAccountStore(
  { isPickerOpen: false, replacesLastPage: false },
  {
    key: DEVICE_SETTING_KEYS.planScan,
    getSchema: () =>
      z.object({
        isPickerOpen: z.boolean(),
        replacesLastPage: z.boolean().default(false),
      }),
  },
);

export function setPlanInputStep(step: PlanInputStep): void {
  usePlanInputStore.setState({ step });
}

async function scanPhoto(photoUri: string): Promise<void> {
  setPlanInputStep('scanning');
  const scanningState = usePlanInputStore.getState();
  const plan = await getServices()
    .textRecognizer.recognizeLines(photoUri)
    .then((lines) => parsePlanLines(reconstructRows(lines)))
    .catch((error: unknown) => console.warn('Text recognition failed', error));
  // A cancelled scan, or one from before a sign-out, must not reach the draft.
  if (usePlanInputStore.getState() !== scanningState) return;
  if (!plan || !isLikelyPlan(plan)) return setPlanInputStep('unreadable');
  addPlanPage(plan, isReplacingLastPage());
  setPlanInputStep('idle');
}

/** Whether the next page, from any source, takes the place of the draft's last one. */
export function isReplacingLastPage(): boolean {
  return useScanStore.getState().replacesLastPage;
}

export function setReplacingLastPage(replacesLastPage: boolean): void {
  useScanStore.setState({ replacesLastPage });
}

export async function scanPlanPage(source: PhotoSource): Promise<void> {
  useScanStore.setState({ isPickerOpen: true });
  const photoUri = await pickPhoto({
    source,
    maxEdgePx: MAX_PHOTO_EDGE_PX,
    purpose: 'photograph your plan',
  }).finally(() => useScanStore.setState({ isPickerOpen: false }));
  if (photoUri) await scanPhoto(photoUri);
}

/** Scans the photo that was picked while Android had stopped the app. */
export async function resumeInterruptedScan(): Promise<void> {
  if (!useScanStore.getState().isPickerOpen) return;
  useScanStore.setState({ isPickerOpen: false });
  const photoUri = await recoverPickedPhoto(MAX_PHOTO_EDGE_PX);
  if (photoUri) await scanPhoto(photoUri);
}
