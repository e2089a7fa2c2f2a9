import type { Split } from '@rackmates/core/models/splits';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { confirmDeleteSplit, duplicateSplit } from '../../actions/splits/splitActions';
import { openScreen } from '../../navigation/routes/navigation';
import { activateSplit } from '../../stores/splits/splitsStore';
import { layoutStyles, spacing } from '../../theme';
import { formatNameList, formatSplitTotals } from '../../utils/splitText';
import { ActionSheet, Card, IconButton, Text, Touchable } from '../ui';

interface SplitCardProps {
  split: Split;
  isActive: boolean;
}

export const SplitCard = memo(function SplitCard({
  split,
  isActive,
}: SplitCardProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openBuilder = (): void => openScreen('SplitBuilder', { splitId: split.id });
  return (
    <Card role="group" aria-label={split.name} isHighlighted={isActive} style={styles.card}>
      <Touchable onPress={openBuilder} style={[layoutStyles.fill, styles.summary]}>
        {isActive && (
          <Text variant="overline" color="accent">
            Active
          </Text>
        )}
        <Text variant="heading">{split.name}</Text>
        {split.days.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {formatNameList(split.days.map(({ name }) => name))}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatSplitTotals(split.days)}
          {split.profileSharing && ' · on your profile'}
        </Text>
      </Touchable>
      <IconButton
        icon="more-horiz"
        label={`Options for ${split.name}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <ActionSheet
          title={split.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            !isActive && {
              title: 'Make active',
              icon: 'check-circle-outline',
              onPress: () => activateSplit(split.id),
            },
            {
              title: 'See the plan',
              icon: 'event-note',
              onPress: () => openScreen('SplitOverview', { splitId: split.id }),
            },
            { title: 'Edit split', icon: 'edit', onPress: openBuilder },
            {
              title: 'Share split',
              icon: 'share',
              onPress: () => openScreen('ShareSplit', { splitId: split.id }),
            },
            {
              title: 'Duplicate split',
              icon: 'content-copy',
              onPress: () => duplicateSplit(split),
            },
            {
              title: 'Delete split',
              icon: 'delete-outline',
              isDestructive: true,
              onPress: () => confirmDeleteSplit(split),
            },
          ]}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
  menuButton: { margin: spacing.sm },
});
