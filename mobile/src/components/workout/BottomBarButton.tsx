import type { ReactElement } from 'react';
import { defineStyles, layoutStyles, radii, sizes, spacing, type ColorName } from '../../theme';
import { Text, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';

interface BottomBarButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tag?: string;
  color?: ColorName;
}

/** Its text scales less than a `Button`'s, which would leave the countdown no room. */
export function BottomBarButton({
  label,
  tag,
  color,
  style,
  ...props
}: BottomBarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[layoutStyles.centered, styles.button, style]}>
      <Text
        variant="bodyBold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
      {tag !== undefined && (
        <Text variant="smallBold" color="accent" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
          {tag}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    gap: spacing.xs,
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
