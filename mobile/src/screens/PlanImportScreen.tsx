import { useEffect, type ReactElement } from 'react';
import {
  resumeInterruptedScan,
  setPlanInputStep,
  usePlanInputStore,
} from '../actions/plan-import/planScanning';
import { PlanPreviewStep } from '../components/plan-import/PlanPreviewStep';
import { PlanScanningStep } from '../components/plan-import/PlanScanningStep';
import { PlanSourceStep } from '../components/plan-import/PlanSourceStep';
import { PlanTypingStep } from '../components/plan-import/PlanTypingStep';
import { showErrorToast } from '../stores/overlays/toastStore';
import { usePlanDraftStore } from '../stores/plan-import/planImportStore';

export function PlanImportScreen(): ReactElement {
  const step = usePlanInputStore((state) => state.step);
  const draft = usePlanDraftStore((state) => state.draft);
  useEffect(() => {
    resumeInterruptedScan().catch(showErrorToast);
    return () => setPlanInputStep('idle');
  }, []);

  if (step === 'typing') return <PlanTypingStep />;
  if (step === 'scanning') return <PlanScanningStep />;
  if (step === 'idle' && draft) return <PlanPreviewStep draft={draft} />;
  return <PlanSourceStep isRetry={step === 'unreadable'} />;
}
