import type { ReactElement } from 'react';
import { type ViewProps } from 'react-native';
import {
  defineStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  usePalette,
  type Tone,
} from '../../theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps extends ViewProps {
  label: string;
  /** Neutral when omitted. */
  tone?: Tone;
  icon?: IconName;
}

/** A short status, such as a streak or a system post. */
export function Pill({ label, tone, icon, style, ...props }: PillProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const color = tone ?? 'textSecondary';
  const tint = tone && colors[`${tone}Tint`];
  return (
    <Row
      gap="xs"
      {...props}
      style={[styles.pill, tint && { backgroundColor: tint, borderColor: tint }, style]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="captionBold" color={color} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
}));
