import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineStyles, layoutStyles, radii, spacing, usePalette } from '../../theme';
import { Text } from '../ui';

const FRAME_SIZE = 220;
const VIEWFINDER_PATH =
  'M2 34V18Q2 2 18 2H34M186 2H202Q218 2 218 18V34M218 186V202Q218 218 202 218H186M34 218H18Q2 218 2 202V186';
const EXAMPLE_LINES = ['Bench 3x8', 'OHP 3x8-10', 'Dips 3 sets of 12', 'Plank 3x45s'];

/** A written note in a camera's viewfinder. */
export function PlanIllustration(): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.frame]}>
      <Svg width={FRAME_SIZE} height={FRAME_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.note}>
        <Text variant="heading" color="ink" allowFontScaling={false}>
          Push day
        </Text>
        {EXAMPLE_LINES.map((line) => (
          <Text key={line} color="ink" allowFontScaling={false}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { alignSelf: 'center', width: FRAME_SIZE, height: FRAME_SIZE, marginVertical: spacing.lg },
  note: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.paper,
    transform: [{ rotate: '-4deg' }],
  },
}));
