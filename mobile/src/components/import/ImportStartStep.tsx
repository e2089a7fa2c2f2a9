import type { ReactElement } from 'react';
import { chooseHistoryFile } from '../../actions/import/historyFile';
import { getErrorMessage } from '../../services/errorMessages';
import type { ImportFlow } from '../../stores/import/importFlowStore';
import { useImportJobStore } from '../../stores/import/importJobStore';
import { Button, Card, ListRow, ListSection, Notice, Text } from '../ui';
import { getFileErrorMessage } from './importLabels';
import { ImportProgress } from './ImportProgress';
import { PastImports } from './PastImports';

export function ImportStartStep({
  fileErrorCode,
  uploadError,
}: Extract<ImportFlow, { step: 'start' }>): ReactElement {
  const hasInterruptedJob = useImportJobStore(({ job }) => job !== null);
  if (hasInterruptedJob) {
    return (
      <>
        <ImportProgress isRunning={false} />
        {uploadError ? <Notice tone="error" message={getErrorMessage(uploadError)} /> : null}
      </>
    );
  }
  return (
    <>
      <Card>
        <Text role="heading" variant="title">
          Bring your numbers
        </Text>
        <Text color="textSecondary">
          Your past workouts fill in your records, ranks and graphs. You see a preview first, and
          nothing is posted to a crew.
        </Text>
        {fileErrorCode && <Notice tone="error" message={getFileErrorMessage(fileErrorCode)} />}
        <Button label="Choose CSV or Excel file" icon="upload-file" onPress={chooseHistoryFile} />
        <Button label="Restore a JSON export" variant="plain" onPress={chooseHistoryFile} />
      </Card>
      <PastImports />
      <ListSection title="Where to get the file">
        <ListRow title="Strong" subtitle="In Settings, choose to export your workouts." />
        <ListRow title="Hevy" subtitle="In Settings, open Export & Import Data." />
        <ListRow title="FitNotes" subtitle="In Settings, open Spreadsheet Export." />
        <ListRow
          title="Another app"
          subtitle="Look for a CSV export in its settings. Fitbod, JEFIT, StrongLifts, Liftosaur, RepCount, Lyfta, Alpha Progression and Progression are recognised."
        />
        <ListRow
          title="Your own spreadsheet"
          subtitle="Any columns will do: you can say what each one is."
        />
      </ListSection>
    </>
  );
}
