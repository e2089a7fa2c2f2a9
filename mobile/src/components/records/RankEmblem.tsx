import { MAX_RANK_TIER } from '@rackmates/core/models/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { sizes, usePalette, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';

const HEXAGON_PATH = 'M24 2.5 42.6 13.2V34.8L24 45.5 5.4 34.8V13.2Z';

/** Indexed by tier: an empty bar, one to four chevrons, a gem, a star and a crown. */
const SYMBOL_PATHS = [
  'M15 24H33M18 21V27M30 21V27',
  'M15 27 24 20 33 27',
  'M15 23.5 24 16.5 33 23.5M15 30.5 24 23.5 33 30.5',
  'M15 20 24 13.5 33 20M15 26.5 24 20 33 26.5M15 33 24 26.5 33 33',
  'M15 17.5 24 11 33 17.5M15 23.2 24 16.7 33 23.2M15 29 24 22.5 33 29M16.5 33.7 24 28.2 31.5 33.7',
  'M18 15H30L35.5 22 24 36 12.5 22ZM12.5 22H35.5M24 36 19.5 22 24 15 28.5 22Z',
  'M24 12 27.4 19.8 35.9 20.6 29.5 26.3 31.3 34.6 24 30.3 16.7 34.6 18.5 26.3 12.1 20.6 20.6 19.8Z',
  'M15 28 13 17.5 19.5 22 24 13.5 28.5 22 35 17.5 33 28ZM16 33H32',
];

interface RankEmblemProps {
  tier: number;
  size?: number;
}

/** Decorative: show the tier's name beside it. */
export function RankEmblem({ tier, size = sizes.touchTarget }: RankEmblemProps): ReactElement {
  const scheme = useScheme();
  const colors = usePalette();
  const color = getTierColor(tier, scheme);
  const isInverted = tier === MAX_RANK_TIER;
  const symbolColor = isInverted ? colors.onAccent : color;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={HEXAGON_PATH}
            stroke={color}
            strokeDasharray={tier === 0 ? '1 6.17' : undefined}
            fill={color}
            fillOpacity={isInverted ? 1 : tier * 0.04}
          />
          <Path
            d={SYMBOL_PATHS[tier]}
            stroke={symbolColor}
            fill={tier >= MAX_RANK_TIER - 1 ? symbolColor : 'none'}
          />
        </G>
      </Svg>
    </View>
  );
}
