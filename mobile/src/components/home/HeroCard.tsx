import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Button, Card, Column, Icon, Row, Text, Touchable, type IconName } from '../ui';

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
  const text = (
    <>
      <Text variant="overline" color="accent" numberOfLines={1}>
        {overline}
      </Text>
      <Row>
        <Text variant="heading" numberOfLines={2} style={layoutStyles.shrink}>
          {title}
        </Text>
        {details && <Icon name="expand-more" size={sizes.iconMedium} color="textSecondary" />}
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {summary}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      {details ? (
        <Touchable
          aria-label={`${overline}: ${title}. ${summary}. ${details.label}`}
          onPress={details.onPress}
          style={layoutStyles.fill}
        >
          {text}
        </Touchable>
      ) : (
        <Column fill>{text}</Column>
      )}
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
});
