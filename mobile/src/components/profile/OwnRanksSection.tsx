import type { ReactElement } from 'react';
import { useCurrentRecords, useOwnRanks, useWorkoutCount } from '../../hooks/history/useRecords';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUser } from '../../stores/account/authStore';
import { getRankedExerciseId } from '../../stores/records/recordsStore';
import { ComparePreviewCard } from '../compare/ComparePreviewCard';
import { useComparedMate } from '../compare/useComparison';
import { EquippedPreview } from '../cosmetics/EquippedPreview';
import { NextTierProgress } from '../records/NextTierProgress';
import { RankGrid } from '../records/RankGrid';
import { OwnProfileSplitsCard } from '../splits/sharing/OwnProfileSplitsCard';
import { Button, Card, Column, Icon, ListRow, ListSection, Row, Text } from '../ui';

function ImportOfferCard(): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Been lifting already?
        </Text>
        <Text variant="caption" color="textSecondary">
          Bring your history from Strong, Hevy or FitNotes and start with your real records and
          ranks.
        </Text>
      </Column>
      <Button label="Import history" size="medium" onPress={() => openScreen('HistoryImport')} />
    </Card>
  );
}

function ProfileLinks(): ReactElement {
  const user = useCurrentUser();
  const mate = useComparedMate();
  return (
    <>
      {mate ? (
        <ComparePreviewCard mate={mate} />
      ) : (
        <ListSection>
          <ListRow
            icon="compare-arrows"
            title="Compare"
            subtitle="See your lifts next to a crew-mate's"
            onPress={() => openScreen('Compare')}
          />
        </ListSection>
      )}
      <Card onPress={() => openScreen('Drops')}>
        <Row gap="md">
          <Column fill gap="sm">
            <Text variant="overline" color="accent">
              Your chat style
            </Text>
            <EquippedPreview user={user} />
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Card>
    </>
  );
}

export function OwnRanksSection(): ReactElement {
  const ranks = useOwnRanks();
  const { rankStandard } = useCurrentUser();
  const records = useCurrentRecords();
  const workoutCount = useWorkoutCount();
  return (
    <>
      {workoutCount === 0 && <ImportOfferCard />}
      <RankGrid
        ranks={ranks}
        standard={rankStandard}
        records={records}
        renderFooter={(rank) => <NextTierProgress rank={rank} />}
        onSelectLift={(lift) =>
          openScreen('ExerciseDetail', { exerciseId: getRankedExerciseId(lift) })
        }
      />
      <ProfileLinks />
      <OwnProfileSplitsCard />
    </>
  );
}
