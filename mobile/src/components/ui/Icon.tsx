import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { sizes, usePalette, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = 'text',
}: IconProps): ReactElement {
  const colors = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
