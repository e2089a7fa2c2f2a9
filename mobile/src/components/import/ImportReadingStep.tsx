import type { ReactElement } from 'react';
import type { ImportFlow } from '../../stores/import/importFlowStore';
import { Card, ProgressBar, Text } from '../ui';

export function ImportReadingStep({
  stage,
  progress,
}: Extract<ImportFlow, { step: 'reading' }>): ReactElement {
  const title = stage === 'file' ? 'Opening your file…' : 'Reading your sets…';
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ProgressBar label={title} progress={progress} />
    </Card>
  );
}
