import { ImportFileError } from '@rackmates/core/import/limits';
import { isLikelyPlan, parsePlanLines } from '@rackmates/core/import/plan/planParser';
import { splitPlanText } from '@rackmates/core/import/plan/planText';
import { getImportFileMessage, readImportFile } from '../../services/importFiles';
import { showToast } from '../../stores/overlays/toastStore';
import { addPlanPage } from '../../stores/plan-import/planImportStore';
import { waitForPaint } from '../../utils/waitForPaint';
import { pickDocument } from '../device/documentPicker';
import { isReplacingLastPage, setPlanInputStep, usePlanInputStore } from './planScanning';

/** Adds typed text, or the sheets of a file, as one page. Returns a message when that fails. */
export function addPlanTexts(texts: readonly string[]): string | undefined {
  try {
    let plan = parsePlanLines(splitPlanText(texts.join('\n\n')));
    if (texts.length > 1) {
      // A workbook also has sheets of instructions and calculations.
      const planTexts = texts.filter((text) => isLikelyPlan(parsePlanLines(splitPlanText(text))));
      plan = parsePlanLines(splitPlanText(planTexts.join('\n\n')));
    }
    if (plan.days.length === 0) return 'Add at least one exercise, such as Bench 3x8.';
    addPlanPage(plan, isReplacingLastPage());
    setPlanInputStep('idle');
    return undefined;
  } catch (error) {
    if (error instanceof ImportFileError) return getImportFileMessage(error.code);
    throw error;
  }
}

export async function choosePlanFile(): Promise<void> {
  const file = await pickDocument();
  if (!file) return;
  setPlanInputStep('scanning');
  const readingState = usePlanInputStore.getState();
  const isCancelled = (): boolean => usePlanInputStore.getState() !== readingState;
  try {
    await waitForPaint();
    const sheets = await readImportFile(file);
    // A sheet's name is often its week or day.
    const texts = sheets.map(({ name, text }) => (sheets.length > 1 ? `${name}\n${text}` : text));
    const message = isCancelled() ? undefined : addPlanTexts(texts);
    if (message) showToast({ message: `Couldn't read this plan. ${message}`, isError: true });
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    showToast({ message: getImportFileMessage(error.code), isError: true });
  } finally {
    if (!isCancelled()) setPlanInputStep('idle');
  }
}
