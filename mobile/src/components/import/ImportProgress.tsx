import type { ReactElement } from 'react';
import { closeImportJob, resumeImport } from '../../actions/import/importUpload';
import { useImportJobStore } from '../../stores/import/importJobStore';
import { formatCount, formatInteger } from '../../utils/format';
import { Button, Card, Column, ProgressBar, Text } from '../ui';

/** The running or interrupted upload. */
export function ImportProgress({ isRunning }: { isRunning: boolean }): ReactElement | null {
  const job = useImportJobStore((state) => state.job);
  if (!job) return null;
  return (
    <Card isHighlighted={!isRunning}>
      <Column>
        <Text role="heading" variant="heading">
          {isRunning ? 'Importing' : 'Import paused'}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {job.fileName}
        </Text>
      </Column>
      <ProgressBar label="Import progress" progress={job.uploadedCount / job.workoutCount} />
      <Text>
        {formatInteger(job.uploadedCount)} of {formatCount(job.workoutCount, 'workout')}
      </Text>
      {isRunning ? (
        <Text variant="caption" color="textSecondary">
          You can keep using Rackmates while this runs.
        </Text>
      ) : (
        <Column>
          <Button label="Resume import" onPress={() => resumeImport(job)} />
          <Button label="Stop here" variant="plain" onPress={() => closeImportJob(job)} />
        </Column>
      )}
    </Card>
  );
}
