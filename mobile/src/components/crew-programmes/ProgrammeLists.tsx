import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../hooks/sync/usePagedQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { spacing } from '../../theme';
import { Button, Column, ListRow, ListSection } from '../ui';
import { ProgrammeCard } from './ProgrammeCard';
import type { RunningProgrammes } from './useRunningProgrammes';

export function RunningProgrammeList({
  programmes,
}: Pick<RunningProgrammes, 'programmes'>): ReactElement | null {
  if (programmes.length === 0) return null;
  return (
    <Column gap="md" style={styles.list}>
      {programmes.map((programme) => (
        <ProgrammeCard key={programme.id} programme={programme} />
      ))}
    </Column>
  );
}

export function StartProgrammeRow(): ReactElement {
  return (
    <Column style={styles.list}>
      <ListSection>
        <ListRow
          icon="event-note"
          title="Run a crew programme"
          subtitle="One split for everyone, each with their own weights"
          onPress={() => openScreen('CreateCrewProgramme')}
        />
      </ListSection>
    </Column>
  );
}

/** Shows `emptyState` while there is no ended programme. */
export function EndedProgrammeList({
  emptyState,
}: {
  emptyState: ReactElement | null;
}): ReactElement | null {
  const query = usePagedQuery(crewProgrammeRoutes.listEndedProgrammes, { query: {} });
  const { data: programmes = [], hasNextPage, isPending, fetchNextPage } = query;
  if (programmes.length === 0) return isPending ? null : emptyState;
  return (
    <Column gap="md" style={styles.list}>
      {programmes.map((programme) => (
        <ProgrammeCard key={programme.id} programme={programme} />
      ))}
      {hasNextPage && (
        <Button label="Show earlier programmes" variant="plain" onPress={() => fetchNextPage()} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
