import type { SplitShare } from '@rackmates/core/models/splitShares';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../../navigation/routes/navigation';
import { spacing } from '../../../theme';
import { Card, Icon, ListRow, Text } from '../../ui';

interface ShareListCardProps {
  title: string;
  shares: readonly SplitShare[];
  describeShare: (share: SplitShare) => string;
}

export function ShareListCard({
  title,
  shares,
  describeShare,
}: ShareListCardProps): ReactElement | null {
  if (shares.length === 0) return null;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text role="heading" variant="overline" color="accent">
        {title}
      </Text>
      {shares.map((share) => (
        <ListRow
          key={share.id}
          leading={<Icon name="assignment" color="accent" />}
          title={share.name}
          subtitle={describeShare(share)}
          onPress={() => openScreen('SharedSplit', { shareId: share.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });
