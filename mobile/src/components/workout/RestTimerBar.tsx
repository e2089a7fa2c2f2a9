import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { blockLatestTap } from '../../stores/overlays/tapStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import {
  selectIsResting,
  selectRemainingPercent,
  selectRemainingSec,
  shiftRestEnd,
  stopRest,
  useRestCountdownStore,
} from '../../stores/workout/restStore';
import { defineStyles, spacing } from '../../theme';
import { formatTimer } from '../../utils/format';
import { Column, Row, Text } from '../ui';
import { BottomBarButton } from './BottomBarButton';
import { NextSetLine } from './NextSetLine';
import { SetSuggestions } from './SetSuggestions';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';
import { useSuggestedRow } from './useSuggestedRow';

export const REST_BAR_HEIGHT = 156;
const ADJUSTMENT_SEC = 15;

function RestProgress(): ReactElement {
  const styles = useStyles();
  const percent = useDeferredStore(useRestCountdownStore, selectRemainingPercent);
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function RestCountdown(): ReactElement {
  const remainingSec = useDeferredStore(useRestCountdownStore, selectRemainingSec);
  return (
    <Text
      role={remainingSec > 0 ? 'timer' : undefined}
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
    >
      {remainingSec > 0 ? formatTimer(remainingSec) : 'Ready'}
    </Text>
  );
}

function AdjustmentButton({ changeSec }: { changeSec: number }): ReactElement {
  const label = `${changeSec > 0 ? '+' : '−'}${Math.abs(changeSec)}`;
  return (
    <BottomBarButton
      label={label}
      aria-label={`${label} seconds`}
      isRepeatable
      onPress={() => shiftRestEnd(changeSec)}
    />
  );
}

const RestRow = memo(function RestRow({ isResting }: { isResting: boolean }) {
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="overline" color="accent">
          {isResting ? 'Rest' : 'Rest is over'}
        </Text>
        <RestCountdown />
      </Column>
      {isResting && (
        <>
          <AdjustmentButton changeSec={-ADJUSTMENT_SEC} />
          <AdjustmentButton changeSec={ADJUSTMENT_SEC} />
          <BottomBarButton label="Skip" color="accent" onPress={stopRest} />
        </>
      )}
    </Row>
  );
});

/** The bar can grow over the checkbox that was just tapped, which mounts no blocker itself. */
function useTapBlockOnReveal(isShown: boolean): void {
  useLayoutEffect(() => {
    if (isShown) blockLatestTap();
  }, [isShown]);
}

/** The next set, its suggestions and the rest timer. A set is entered after the rest, so suggestions outlast it. */
export function RestTimerBar({ editor }: { editor: WorkoutEditor }): ReactElement | null {
  const styles = useStyles();
  const { row, applySuggestion } = useSuggestedRow(editor);
  // The tick is painted before the bar mounts.
  const isResting = useDeferredStore(useRestCountdownStore, selectIsResting);
  // The timer's row stays after a rest, so that the chips above it do not move.
  const [hasRested, setHasRested] = useState(false);
  if (isResting && !hasRested) setHasRested(true);
  const { bottom } = useSafeAreaInsets();
  useTapBlockOnReveal(isResting);
  useTapBlockOnReveal(row !== null);
  if (!isResting && !row) return null;
  return (
    <View
      role="region"
      aria-label={isResting ? 'Rest timer' : 'Next set'}
      style={[styles.bar, { marginBottom: -bottom, paddingBottom: bottom }]}
    >
      <RestProgress />
      <View style={styles.content}>
        {row ? (
          <SetSuggestions editor={editor} row={row} onSelect={applySuggestion} />
        ) : (
          <NextSetLine editor={editor} />
        )}
        {hasRested && <RestRow isResting={isResting} />}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    borderTopWidth: spacing.xs,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  progress: { height: spacing.xs, marginTop: -spacing.xs, backgroundColor: colors.accent },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
