import { useEffect, type ReactElement } from 'react';
import { AccountImportStep } from '../components/import/AccountImportStep';
import { ImportColumnsStep } from '../components/import/ImportColumnsStep';
import { ImportDoneStep } from '../components/import/ImportDoneStep';
import { ImportPreviewStep } from '../components/import/ImportPreviewStep';
import { ImportProgress } from '../components/import/ImportProgress';
import { ImportQuestionStep } from '../components/import/ImportQuestionStep';
import { ImportReadingStep } from '../components/import/ImportReadingStep';
import { ImportStartStep } from '../components/import/ImportStartStep';
import { Screen, ScreenHeader } from '../components/ui';
import { resetAccountImport, useAccountImportStore } from '../stores/import/accountImportStore';
import { resetImportFlow, useImportFlowStore } from '../stores/import/importFlowStore';

export function HistoryImportScreen(): ReactElement {
  const flow = useImportFlowStore();
  const accountFlow = useAccountImportStore((state) => state.flow);
  useEffect(() => resetImportFlow, []);
  useEffect(() => resetAccountImport, []);
  if (accountFlow) return <AccountImportStep flow={accountFlow} />;
  const header = (
    <ScreenHeader
      title="Import history"
      subtitle={'job' in flow && flow.job.fileName}
      onBack={'job' in flow || flow.step === 'reading' ? resetImportFlow : undefined}
    />
  );
  if (flow.step === 'columns') return <ImportColumnsStep key={flow.job.sheetIndex} {...flow} />;
  if (flow.step === 'preview') return <ImportPreviewStep header={header} {...flow} />;
  return (
    <Screen header={header}>
      {flow.step === 'start' && <ImportStartStep {...flow} />}
      {flow.step === 'reading' && <ImportReadingStep {...flow} />}
      {flow.step === 'question' && <ImportQuestionStep ambiguity={flow.ambiguity} />}
      {flow.step === 'upload' && <ImportProgress isRunning />}
      {flow.step === 'done' && <ImportDoneStep {...flow} />}
    </Screen>
  );
}
