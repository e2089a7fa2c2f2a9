import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, sizes, spacing, type ColorName } from '../../theme';
import { Card, Row, Text } from '../ui';

export const PLATE_DIAMETER = 148;

interface DropLayoutProps {
  overline: string;
  /** Precedes `overline`, and is truncated to fit its line. */
  crewName?: string;
  color: ColorName;
  /** Fills the card behind everything else. */
  backdrop: ReactNode;
  artwork: ReactNode;
  title: string;
  /** The actions under the title. */
  children: ReactNode;
}

/** The layout that every state of a drop shares, so that nothing moves while one is opened. */
export function DropLayout({
  overline,
  crewName,
  color,
  backdrop,
  artwork,
  title,
  children,
}: DropLayoutProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      <Row gap="xs" justify="center" style={styles.overline}>
        {crewName && (
          <Text variant="overline" color={color} numberOfLines={1} style={layoutStyles.shrink}>
            {crewName}
          </Text>
        )}
        <Text variant="overline" color={color} style={styles.unshrinkable}>
          {crewName ? `· ${overline}` : overline}
        </Text>
      </Row>
      <View aria-hidden style={[layoutStyles.centered, styles.artwork]}>
        {artwork}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  overline: { marginTop: spacing.xs, zIndex: 1 },
  unshrinkable: { flexShrink: 0 },
  artwork: { height: PLATE_DIAMETER, pointerEvents: 'none' },
  footer: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.button },
});
