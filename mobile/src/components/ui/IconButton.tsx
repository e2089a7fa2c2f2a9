import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[layoutStyles.centered, styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
