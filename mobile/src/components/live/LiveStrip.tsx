import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { useLiveUserIds } from '../../hooks/live/useLiveWorkouts';
import { spacing } from '../../theme';
import { Column } from '../ui';
import { LiveWorkoutCard } from './LiveWorkoutCard';

/** Leaves the edge of the next card in view. */
const CARD_INSET = 2 * spacing.lg + spacing.xl;
/** The other cards mount after the first frame. */
const VISIBLE_CARD_COUNT = 2;

interface LiveStripProps extends Pick<ViewProps, 'style'> {
  /** Without it, the strip covers every crew. */
  crewId?: string;
}

/** Renders nothing when nobody is lifting. Several lifters scroll sideways, so the height stays fixed. */
export function LiveStrip({ crewId, style }: LiveStripProps): ReactElement | null {
  const userIds = useLiveUserIds(crewId);
  const cardWidth = useWindowDimensions().width - CARD_INSET;
  const mountedCardCount = useDeferredValue(Infinity, VISIBLE_CARD_COUNT);
  const [firstUserId] = userIds;
  if (!firstUserId) return null;
  return (
    <Column role="region" aria-label="Lifting now" style={style}>
      {userIds.length === 1 ? (
        <LiveWorkoutCard userId={firstUserId} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + spacing.sm}
          decelerationRate="fast"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.cards}
        >
          {userIds.slice(0, mountedCardCount).map((userId) => (
            <LiveWorkoutCard key={userId} userId={userId} width={cardWidth} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
