import { useEffect, type ReactElement } from 'react';
import { ImportPreview } from '../components/import/ImportPreview';
import { ImportProgress } from '../components/import/ImportProgress';
import { ImportQuestion } from '../components/import/ImportQuestion';
import { ImportResult } from '../components/import/ImportResult';
import { ImportStart } from '../components/import/ImportStart';
import { Screen, ScreenHeader } from '../components/ui';
import { resetImportFlow, useImportFlowStore } from '../stores/importFlowStore';

export default function HistoryImportScreen(): ReactElement {
  const flow = useImportFlowStore();
  useEffect(() => resetImportFlow, []);
  const header = (
    <ScreenHeader
      title="Import history"
      subtitle={'job' in flow && flow.job.fileName}
      onBack={'job' in flow ? resetImportFlow : undefined}
    />
  );
  if (flow.step === 'preview') return <ImportPreview header={header} {...flow} />;
  return (
    <Screen header={header}>
      {flow.step === 'start' && <ImportStart {...flow} />}
      {flow.step === 'question' && <ImportQuestion ambiguity={flow.ambiguity} />}
      {flow.step === 'upload' && <ImportProgress isRunning />}
      {flow.step === 'done' && <ImportResult {...flow} />}
    </Screen>
  );
}
