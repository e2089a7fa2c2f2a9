import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import { useDeferredValue, type ReactElement } from 'react';
import { useComparedMate } from '../../hooks/useComparison';
import { useOwnRanks, useWorkoutCount } from '../../hooks/useRecords';
import { openScreen } from '../../navigation/actions';
import { useCurrentUser } from '../../stores/authStore';
import { useBootstrapStore } from '../../stores/bootstrapStore';
import { useIsOffline } from '../../stores/connectionStore';
import { ComparePreviewCard } from '../compare/ComparePreviewCard';
import { EquippedPreview } from '../cosmetics/EquippedPreview';
import { NextTierProgress } from '../records/NextTierProgress';
import { RankGrid } from '../records/RankGrid';
import {
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  ListSection,
  LoadingState,
  Notice,
  Row,
  Text,
} from '../ui';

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
  // The ranks are painted before the graph below them is built.
  const isPainted = useDeferredValue(true, false);
  const workoutCount = useWorkoutCount();
  const isOffline = useIsOffline();
  const hasLoaded = useBootstrapStore((state) => state.hasLoaded);
  if (!hasLoaded && !isOffline) return <LoadingState />;
  return (
    <>
      {!hasLoaded && (
        <Notice icon="cloud-off" message="You're offline. Your ranks load once you're connected." />
      )}
      {hasLoaded && workoutCount === 0 && <ImportOfferCard />}
      <RankGrid
        ranks={ranks}
        renderFooter={(rank) => <NextTierProgress rank={rank} />}
        onSelectLift={(lift) =>
          openScreen('ExerciseDetail', { exerciseId: EXERCISE_IDS_BY_MAIN_LIFT[lift][0] })
        }
      />
      {isPainted && <ProfileLinks />}
    </>
  );
}
