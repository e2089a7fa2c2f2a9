import { challengeRoutes } from '@rackmates/core/models/challenges';
import { hasUnknownValue } from '@rackmates/core/models/unknownValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { UNSUPPORTED_CONTENT_MESSAGE } from '../../services/errorMessages';
import { spacing } from '../../theme';
import { Button, EmptyState, Notice, QueryState } from '../ui';
import { ChallengeList } from './ChallengeList';

export function OpenChallenges(): ReactElement {
  const query = useApiQuery(challengeRoutes.listOpenChallenges, {});
  const notice =
    query.data && hasUnknownValue(query.data, 'challenges') ? (
      <View style={styles.notice}>
        <Notice icon="system-update" message={`${UNSUPPORTED_CONTENT_MESSAGE} challenge`} />
      </View>
    ) : null;
  return (
    <QueryState query={query}>
      {({ challenges }) =>
        challenges.length > 0 || notice ? (
          <ChallengeList challenges={challenges} ListFooterComponent={notice} />
        ) : (
          <EmptyState
            icon="emoji-events"
            title="Nothing running yet"
            message="Race the crew for the most workouts, chase a goal together, or take on one friend for the biggest lift gain."
          >
            <Button
              label="Start a challenge"
              variant="secondary"
              onPress={() => openScreen('CreateChallenge')}
            />
          </EmptyState>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg } });
