import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  usePressGuard,
  type PressGuardOptions,
  type PressHandler,
} from '../../hooks/ui/usePressGuard';

export interface TouchableProps
  extends
    Omit<PressableProps, 'children' | 'onPress' | 'style'>,
    Pick<PressGuardOptions, 'isRepeatable'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** A function receives whether the promise of `onPress` is pending. */
  children?: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of a control: a role, pressed feedback and the double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { handlePress, isPending } = usePressGuard(onPress, { isRepeatable });
  return (
    <Pressable
      role="button"
      aria-busy={isPending || undefined}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
