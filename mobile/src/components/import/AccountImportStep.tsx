import type { AccountFileError } from '@rackmates/core/import/account/exportContents';
import type { ReactElement } from 'react';
import { startAccountImport } from '../../actions/import/accountFile';
import { replaceScreen } from '../../navigation/routes/navigation';
import { getErrorMessage } from '../../services/errorMessages';
import {
  resetAccountImport,
  useAccountImportStore,
  type AccountImportFlow,
  type AccountImportJob,
} from '../../stores/import/accountImportStore';
import { formatCount, formatInteger, formatTimer } from '../../utils/format';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  ListSection,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
} from '../ui';

const FILE_ERROR_MESSAGES: Record<AccountFileError['code'], string> = {
  not_export: "That JSON file isn't a Rackmates export. From another app, choose its CSV export.",
  newer_version:
    'A newer version of Rackmates made that file. Update the app, then choose it again.',
  damaged: 'That export is incomplete or damaged. Export your data again, and choose the new file.',
};

function FileProgress({ title }: { title: string }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ProgressBar label={title} progress={useAccountImportStore(({ progress }) => progress)} />
    </Card>
  );
}

function ContentsPreview({ contents }: AccountImportJob): ReactElement {
  const { user, personalEntities } = contents;
  const countsByTitle = {
    Workouts: contents.workoutCount,
    Splits: contents.splits.length,
    'Custom exercises': contents.customExercises.length,
    'Exercise settings': contents.exercisePreferences.length,
    Gyms: personalEntities.gym.length,
    Measurements: contents.measurements.length,
    'Progress photos': contents.imageCount,
    Goals: personalEntities.goal.length,
  };
  return (
    <>
      <ListSection title="In this Rackmates export">
        {Object.entries(countsByTitle)
          .filter(([, count]) => count > 0)
          .map(([title, count]) => (
            <ListRow key={title} title={title} value={formatInteger(count)} />
          ))}
        <ListRow
          title="Settings"
          value={`${user.unit} · ${formatTimer(user.restDefaultSec)} rest`}
        />
      </ListSection>
      <Text variant="caption" color="textSecondary">
        These settings replace yours. Everything else that you have stays as it is, and nothing is
        added twice. Crews, chats, cards and drops stay with the old account.
      </Text>
    </>
  );
}

export function AccountImportStep({ flow }: { flow: AccountImportFlow }): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader
          title="Import history"
          subtitle={flow.step === 'preview' && flow.job.file.name}
          onBack={flow.step === 'importing' ? undefined : resetAccountImport}
        />
      }
      footer={
        flow.step === 'preview' && (
          <>
            {flow.error ? <Notice tone="error" message={getErrorMessage(flow.error)} /> : null}
            <Button
              label={flow.error ? 'Resume import' : 'Import everything'}
              onPress={() => startAccountImport(flow.job)}
            />
          </>
        )
      }
    >
      {flow.step === 'checking' && <FileProgress title="Checking your export…" />}
      {flow.step === 'importing' && <FileProgress title="Importing" />}
      {flow.step === 'preview' && <ContentsPreview {...flow.job} />}
      {flow.step === 'refused' && (
        <EmptyState
          icon="error-outline"
          title="Nothing was imported"
          message={FILE_ERROR_MESSAGES[flow.errorCode]}
        >
          <Button label="Start again" onPress={resetAccountImport} />
        </EmptyState>
      )}
      {flow.step === 'done' && (
        <EmptyState
          icon="task-alt"
          title="Your data is in"
          message={`${formatCount(flow.addedCount, 'workout')} imported${flow.duplicateCount > 0 ? `; you already had ${formatInteger(flow.duplicateCount)}` : ''}. Nothing was posted to a crew.`}
        >
          <Button label="See my profile" onPress={() => replaceScreen('Profile')} />
        </EmptyState>
      )}
    </Screen>
  );
}
