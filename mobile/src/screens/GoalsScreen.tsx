import { MAX_GOALS_PER_USER } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { GoalCard } from '../components/goals/GoalCard';
import { useTrackedGoals } from '../components/goals/useTrackedGoals';
import { HistoryDownloadNotice } from '../components/history/HistoryDownloadNotice';
import { Button, EmptyState, Notice, QueryState, Screen, ScreenHeader } from '../components/ui';
import { openScreen } from '../navigation/routes/navigation';

export function GoalsScreen(): ReactElement {
  const query = useTrackedGoals();
  return (
    <Screen
      header={<ScreenHeader title="Goals" subtitle="Only you see them" />}
      footer={
        (query.data?.length ?? 0) < MAX_GOALS_PER_USER ? (
          <Button label="New goal" onPress={() => openScreen('GoalEditor')} />
        ) : (
          <Notice
            message={`You can keep up to ${MAX_GOALS_PER_USER} goals. Delete one to add another.`}
          />
        )
      }
    >
      <HistoryDownloadNotice />
      <QueryState query={query}>
        {(trackedGoals) =>
          trackedGoals.length === 0 ? (
            <EmptyState
              icon="flag"
              title="What are you working towards?"
              message="Pick a lift, a number of reps or a bodyweight. Once your trend is clear, you'll see when you should get there."
            />
          ) : (
            trackedGoals.map((tracked) => <GoalCard key={tracked.goal.id} {...tracked} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
