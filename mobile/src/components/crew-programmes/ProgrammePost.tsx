import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { Card, ListRow, Touchable } from '../ui';
import { ProgrammeRecapCard } from './ProgrammeRecapCard';

interface ProgrammePostProps {
  refId: string;
  onLongPress?: () => void;
}

export function ProgrammePost({ refId, onLongPress }: ProgrammePostProps): ReactElement {
  const params = { programmeId: refId };
  const board = useApiQuery(crewProgrammeRoutes.getProgrammeBoard, { params }).data;
  return (
    <Touchable onPress={() => openScreen('CrewProgramme', params)} onLongPress={onLongPress}>
      {/* A stored response may date from before the end. */}
      {board?.endedAt ? (
        <ProgrammeRecapCard board={board} titleVariant="heading" />
      ) : (
        <Card isHighlighted>
          <ListRow icon="military-tech" title="Programme recap" subtitle="See how the crew did" />
        </Card>
      )}
    </Touchable>
  );
}
