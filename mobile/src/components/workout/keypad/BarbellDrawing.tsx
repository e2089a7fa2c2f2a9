import type { Unit } from '@rackmates/core/models/primitives';
import { convertToKg } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { fontFamilies, layoutStyles, palettes } from '../../../theme';
import { plateColors } from '../../../theme/plateColors';
import { Text } from '../../ui';

export const BARBELL_DRAWING_HEIGHT = 112;
const BAR_COLOR = palettes.dark.outline;
/** More plates than this are too narrow for their numbers. */
const MAX_LABELLED_PLATES = 5;

/** Sizes follow the mass, so that kg and lb plates share one scale. */
function getPlateStyle(weight: number, unit: Unit, maxHeight: number): ViewStyle {
  const scale = Math.sqrt(convertToKg(weight, unit) / 25);
  return {
    width: 20 + 6 * scale,
    height: maxHeight * Math.min(1, (22 + 74 * scale) / BARBELL_DRAWING_HEIGHT),
    backgroundColor: plateColors[unit][weight] ?? BAR_COLOR,
  };
}

interface BarbellDrawingProps {
  platesPerSide: readonly number[];
  unit: Unit;
  height?: number;
}

/** One sleeve of the bar. A long load shrinks to fit. */
export function BarbellDrawing({
  platesPerSide,
  unit,
  height = BARBELL_DRAWING_HEIGHT,
}: BarbellDrawingProps): ReactElement {
  return (
    <View style={[styles.drawing, { height }]}>
      <View style={[styles.part, styles.shaft]} />
      <View style={[styles.part, styles.collar]} />
      {platesPerSide.map((weight, index) => (
        <View key={index} style={[styles.part, styles.plate, getPlateStyle(weight, unit, height)]}>
          {platesPerSide.length <= MAX_LABELLED_PLATES && (
            <Text
              variant="smallBold"
              color="ink"
              align="center"
              allowFontScaling={false}
              style={[styles.label, String(weight).length > 3 && styles.longLabel]}
            >
              {weight}
            </Text>
          )}
        </View>
      ))}
      <View style={[styles.part, styles.sleeve]} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  part: { borderRadius: 4, backgroundColor: BAR_COLOR },
  // The shaft gives up its width before the plates do.
  shaft: { flexShrink: 100, width: 40, height: 10, borderRadius: 0 },
  collar: { width: 8, height: 30 },
  plate: { ...layoutStyles.shrink, ...layoutStyles.centered },
  label: { width: 26, fontFamily: fontFamilies.extraBold },
  longLabel: { fontSize: 9 },
  sleeve: { flexGrow: 1, width: 8, maxWidth: 118, height: 16 },
});
