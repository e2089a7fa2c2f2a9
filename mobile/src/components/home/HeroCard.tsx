import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Button, Card, Column, Icon, Row, Text, Touchable, type IconName } from '../ui';

/** In a shorter window, or with larger text, the pinned card would leave Home little room to scroll. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

interface HeroCardProps {
  overline: string;
  title: string;
  summary: string;
  /** Makes the text a button. */
  details?: { label: string; onPress: PressHandler };
  action: { label: string; icon: IconName; onPress: PressHandler };
}

/** Home's main action. */
export function HeroCard({
  overline,
  title,
  summary,
  details,
  action,
}: HeroCardProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const text = (
    <Column gap={isCompact ? undefined : 'xs'} justify="center" style={styles.text}>
      <Text variant="overline" color="accent" numberOfLines={1}>
        {overline}
      </Text>
      <Row justify={isCompact ? undefined : 'space-between'}>
        <Text
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={2}
          style={layoutStyles.shrink}
        >
          {title}
        </Text>
        {details && <Icon name="chevron-right" />}
      </Row>
      {!isCompact && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {summary}
        </Text>
      )}
    </Column>
  );
  return (
    <Card style={isCompact && styles.compactCard}>
      <Column fill={isCompact}>
        {details ? (
          <Touchable
            aria-label={`${overline}: ${title}. ${summary}. ${details.label}`}
            onPress={details.onPress}
          >
            {text}
          </Touchable>
        ) : (
          text
        )}
      </Column>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: sizes.touchTarget },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
