import type { Unit } from '@rackmates/core/models/primitives';
import { convertToKg } from '@rackmates/core/rules/units';
import { Fragment, type ReactElement } from 'react';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies, palettes, usePalette } from '../../../theme';
import { plateColors } from '../../../theme/plateColors';

export const BARBELL_DRAWING_HEIGHT = 112;
const CENTER_Y = BARBELL_DRAWING_HEIGHT / 2;
const SHAFT_WIDTH = 40;
const COLLAR_WIDTH = 8;
const PLATE_GAP = 2;
const MIN_SLEEVE_WIDTH = 14;
const MIN_DRAWING_WIDTH = 170;

interface Shape {
  x: number;
  width: number;
  height: number;
}

/** Sizes follow the mass, so that kg and lb plates share one scale. */
function layOutPlates(platesPerSide: readonly number[], unit: Unit) {
  let x = SHAFT_WIDTH + COLLAR_WIDTH + 2 * PLATE_GAP;
  const plates = platesPerSide.map((weight) => {
    const scale = Math.sqrt(convertToKg(weight, unit) / 25);
    const plate = { weight, x, width: 20 + 6 * scale, height: 22 + 74 * scale };
    x += plate.width + PLATE_GAP;
    return plate;
  });
  return { plates, sleeveX: x };
}

function renderShape(
  { x, width, height }: Shape,
  fill: string = palettes.dark.outline,
): ReactElement {
  return <Rect x={x} y={CENTER_Y - height / 2} width={width} height={height} rx={4} fill={fill} />;
}

interface BarbellDrawingProps {
  platesPerSide: readonly number[];
  unit: Unit;
}

/** One sleeve of the bar. A long load shrinks to fit. */
export function BarbellDrawing({ platesPerSide, unit }: BarbellDrawingProps): ReactElement {
  const colors = usePalette();
  const { plates, sleeveX } = layOutPlates(platesPerSide, unit);
  const width = Math.max(MIN_DRAWING_WIDTH, sleeveX + MIN_SLEEVE_WIDTH);
  return (
    <Svg
      width="100%"
      height={BARBELL_DRAWING_HEIGHT}
      viewBox={`0 0 ${width} ${BARBELL_DRAWING_HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {renderShape({ x: -COLLAR_WIDTH, width: SHAFT_WIDTH + COLLAR_WIDTH, height: 10 })}
      {renderShape({ x: SHAFT_WIDTH + PLATE_GAP, width: COLLAR_WIDTH, height: 30 })}
      {plates.map((plate) => (
        <Fragment key={plate.x}>
          {renderShape(plate, plateColors[unit][plate.weight])}
          <SvgText
            x={plate.x + plate.width / 2}
            y={CENTER_Y + 4}
            textAnchor="middle"
            fontFamily={fontFamilies.extraBold}
            fontSize={String(plate.weight).length > 3 ? 9 : 11}
            fill={colors.ink}
          >
            {plate.weight}
          </SvgText>
        </Fragment>
      ))}
      {renderShape({ x: sleeveX, width: width - sleeveX, height: 16 })}
    </Svg>
  );
}
