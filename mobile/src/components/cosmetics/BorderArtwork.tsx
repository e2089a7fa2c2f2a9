import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { badgeColors } from '../../theme/cosmeticColors';
import type { BubbleBorder } from './bubbleBorders';

const SPARKLE_PATH = 'M10 0Q11.5 8.5 20 10Q11.5 11.5 10 20Q8.5 11.5 0 10Q8.5 8.5 10 0Z';
const SPARKLES = [
  { size: 20, position: { top: -2, right: -2 } },
  { size: 14, position: { bottom: 0, left: 0 } },
];

/** The crosshatch of a barbell's grip, filling its parent. */
export function KnurlTexture(): ReactElement {
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={5} height={5} patternUnits="userSpaceOnUse">
            <Path d="M0 0 5 5M5 0 0 5" stroke={badgeColors.ink} strokeWidth={0.7} opacity={0.6} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export function BorderOrnaments({ border }: { border: BubbleBorder }): ReactElement {
  const { ornaments, sparkleColor } = border;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {ornaments?.map((style, index) => (
        <View key={index} testID="border-ornament" style={[styles.overlay, style]} />
      ))}
      {sparkleColor !== undefined &&
        SPARKLES.map(({ size, position }) => (
          <View key={size} style={[styles.overlay, position]}>
            <Svg width={size} height={size} viewBox="0 0 20 20">
              <Path
                d={SPARKLE_PATH}
                fill={sparkleColor}
                stroke={badgeColors.ink}
                strokeWidth={0.7}
              />
            </Svg>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
