import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkoutCount } from '../../hooks/history/useRecords';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUser } from '../../stores/account/authStore';
import { useCrews } from '../../stores/crews/crewsStore';
import { useReadyDropCount } from '../../stores/drops/dropsStore';
import { formatCount } from '../../utils/format';
import { CountBadge, IconButton } from '../ui';
import { ProfileIdentity } from './ProfileIdentity';

export function OwnProfileHeader(): ReactElement {
  const workoutCount = useWorkoutCount();
  const crewCount = useCrews().length;
  const readyDropCount = useReadyDropCount();
  const counts = [
    formatCount(workoutCount, 'workout'),
    crewCount && formatCount(crewCount, 'crew'),
  ];
  return (
    <ProfileIdentity user={useCurrentUser()} subtitle={counts.filter(Boolean).join(' · ')}>
      <View>
        <IconButton
          icon="card-giftcard"
          color="accent"
          label={readyDropCount > 0 ? `Drops, ${readyDropCount} ready` : 'Drops'}
          onPress={() => openScreen('Drops')}
        />
        <CountBadge count={readyDropCount} style={styles.dropBadge} />
      </View>
      <IconButton icon="settings" label="Settings" onPress={() => openScreen('Settings')} />
    </ProfileIdentity>
  );
}

const styles = StyleSheet.create({
  dropBadge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
