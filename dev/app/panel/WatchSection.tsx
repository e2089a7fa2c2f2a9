import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { Button, Column, ListSection, SwitchRow, Text } from '@rackmates/mobile/src/components/ui';
import { useNow } from '@rackmates/mobile/src/hooks/time/useNow';
import { spacing } from '@rackmates/mobile/src/theme';
import { formatTimer } from '@rackmates/mobile/src/utils/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  findCurrentWatchSet,
  getWatchRestEndsAt,
  markWatchSetDone,
  setWatchReachable,
  useOnScreenWatch,
} from '../standIns/onScreenWatchGateway';

const COUNTDOWN_INTERVAL_MS = 200;
const STATUS_MESSAGES = {
  disabled: 'Turn on Apple Watch in Settings.',
  idle: 'Start a workout on your phone.',
  active: 'No sets left. Add more or finish on your phone.',
};

function RestCountdown({ endsAt }: { endsAt: number }): ReactElement {
  const remainingSec = Math.ceil((endsAt - useNow(COUNTDOWN_INTERVAL_MS)) / SECOND_MS);
  return (
    <Text variant="bodyBold" color="accent">
      {remainingSec > 0 ? `Rest ${formatTimer(remainingSec)}` : 'Ready'}
    </Text>
  );
}

export function WatchSection(): ReactElement {
  const state = useOnScreenWatch();
  const currentSet = findCurrentWatchSet(state);
  const restEndsAt = getWatchRestEndsAt(state);
  return (
    <ListSection title="Watch">
      <Column
        role="region"
        aria-label="Watch face"
        gap="xs"
        align="center"
        justify="center"
        style={styles.face}
      >
        {currentSet ? (
          <>
            <Text variant="bodyBold" numberOfLines={1}>
              {currentSet.exerciseName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {currentSet.setLabel}
            </Text>
            <Text variant="heading" align="center">
              {currentSet.valueLabel}
            </Text>
            {currentSet.targetLabel && <Text variant="caption">{currentSet.targetLabel}</Text>}
            {currentSet.paceLabel && <Text variant="caption">{currentSet.paceLabel}</Text>}
            <RestCountdown key={restEndsAt} endsAt={restEndsAt} />
            <Button
              label="Done"
              icon="check"
              size="pill"
              onPress={() => markWatchSetDone(currentSet.setId)}
            />
          </>
        ) : (
          <Text align="center">{STATUS_MESSAGES[state.context?.status ?? 'disabled']}</Text>
        )}
      </Column>
      <SwitchRow title="Phone in reach" isOn={state.isReachable} onChange={setWatchReachable} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  face: {
    alignSelf: 'center',
    width: 184,
    minHeight: 208,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: 44,
    backgroundColor: 'black',
  },
});
