import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { defineStyles, layoutStyles, radii, usePalette, type ColorName } from '../../theme';

interface DropPlateProps {
  diameter: number;
  color: ColorName;
  /** Drawn in the hub. */
  children: ReactNode;
}

/** The weight plate that stands for an unopened drop. */
export function DropPlate({ diameter, color, children }: DropPlateProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const createRingStyle = (diameterRatio: number, strokeRatio: number): ViewStyle => ({
    width: diameter * diameterRatio,
    height: diameter * diameterRatio,
    borderRadius: radii.pill,
    borderWidth: 1 + diameter * strokeRatio,
    borderColor: colors[color],
  });
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.rim, createRingStyle(1, 0.025)]}>
      <View style={[styles.groove, createRingStyle(0.72, 0.012)]} />
      <View style={[layoutStyles.centered, styles.hub, createRingStyle(0.38, 0.012)]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  rim: { backgroundColor: colors.raised },
  groove: { position: 'absolute', opacity: 0.35 },
  hub: { backgroundColor: colors.screen },
}));
