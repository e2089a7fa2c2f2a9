import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { searchHistoryEntries } from '../../services/history/reads/workoutReads';
import { spacing } from '../../theme';
import { Column, EmptyState, IconButton, Row, TextField } from '../ui';
import { HistoryDownloadNotice } from './HistoryDownloadNotice';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryEntryCard } from './HistoryEntryCard';
import { PagedWorkoutList } from './PagedWorkoutList';

const MAX_QUERY_LENGTH = 80;

function SearchResults({ text }: { text: string }): ReactElement {
  return (
    <PagedWorkoutList
      query={usePagedHistoryQuery(searchHistoryEntries, text)}
      footer={<HistoryDownloadNotice />}
      emptyState={
        <HistoryEmptyState
          icon="search-off"
          title="No workout matches"
          message="Try fewer or shorter words."
        />
      }
      renderItem={(entry) => <HistoryEntryCard {...entry} />}
    />
  );
}

export function HistorySearch({ onClose }: { onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  return (
    <>
      <Row gap="xs" style={styles.searchBar}>
        <Column fill>
          <TextField
            label="Search history"
            isLabelHidden
            placeholder="Exercise, workout name or note"
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <IconButton icon="close" label="Close search" onPress={onClose} />
      </Row>
      {text.trim() ? (
        <SearchResults text={text.trim()} />
      ) : (
        <EmptyState
          icon="search"
          title="Search every workout"
          message="Try “front squat” or a word from a note."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.md },
});
