import type { ReactElement } from 'react';
import { setPlanInputStep } from '../../actions/plan-import/planScanning';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { ScreenHeader } from '../ui';

export const PLAN_IMPORT_TITLE = 'Import a plan';

const leaveStep = (): void => setPlanInputStep('idle');

/** The header of an inner step, whose Back returns to the draft or the choice of a source. */
export function PlanStepHeader(): ReactElement {
  useAndroidBack(leaveStep);
  return <ScreenHeader title={PLAN_IMPORT_TITLE} onBack={leaveStep} />;
}
