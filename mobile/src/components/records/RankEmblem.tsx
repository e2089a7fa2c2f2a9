import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { sizes, usePalette, useScheme } from '../../theme';
import { mixColors } from '../../theme/mixColors';
import { getTierColor } from '../../theme/rankColors';
import { EMBLEM_ARTWORK } from './emblemArtwork';

interface RankEmblemProps {
  tier: number;
  size?: number;
}

/** Decorative: show the tier's name beside it. */
export function RankEmblem({ tier, size = sizes.touchTarget }: RankEmblemProps): ReactElement {
  const { ink, paper } = usePalette();
  const gradientId = useId().replace(/\W/g, '');
  const edgeColor = getTierColor(tier, useScheme());
  const metalColor = getTierColor(tier, 'dark');
  const { trim, body, symbol, isSymbolFilled } = EMBLEM_ARTWORK[tier] ?? EMBLEM_ARTWORK[0];
  const isRanked = tier > 0;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0.1} stopColor={mixColors(metalColor, paper, 0.7)} />
            <Stop offset={0.5} stopColor={metalColor} />
            <Stop offset={1} stopColor={mixColors(metalColor, ink, 0.4)} />
          </LinearGradient>
        </Defs>
        {trim !== undefined && <Path d={trim} fill={edgeColor} fillOpacity={0.7} />}
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={body}
            stroke={edgeColor}
            strokeWidth={1.8}
            strokeDasharray={isRanked ? undefined : '1 4.93'}
            fill={isRanked ? `url(#${gradientId})` : 'none'}
          />
          <Path
            d={symbol}
            stroke={isRanked ? ink : edgeColor}
            strokeWidth={2.4}
            fill={isSymbolFilled ? ink : 'none'}
            opacity={0.85}
          />
        </G>
      </Svg>
    </View>
  );
}
