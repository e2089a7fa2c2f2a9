import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { openHistoryFile, type ImportFlow } from '../../stores/import/importFlowStore';
import { useImportJobStore } from '../../stores/import/importJobStore';
import { Button, Card, ListRow, ListSection, Notice, Text } from '../ui';
import { FILE_ERROR_MESSAGES } from './importLabels';
import { ImportProgress } from './ImportProgress';
import { PastImports } from './PastImports';

async function pickHistoryFile(): Promise<void> {
  // File providers report several MIME types for CSV, so the picker does not filter by type.
  const { assets } = await getDocumentAsync();
  if (assets?.[0]) await openHistoryFile(assets[0]);
}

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
        {fileErrorCode && <Notice tone="error" message={FILE_ERROR_MESSAGES[fileErrorCode]} />}
        <Button label="Choose CSV file" icon="upload-file" onPress={pickHistoryFile} />
      </Card>
      <PastImports />
      <ListSection title="Where to get the file">
        <ListRow title="Strong" subtitle="In Settings, choose to export your workouts." />
        <ListRow title="Hevy" subtitle="In Settings, open Export & Import Data." />
        <ListRow title="FitNotes" subtitle="In Settings, open Spreadsheet Export." />
      </ListSection>
    </>
  );
}
