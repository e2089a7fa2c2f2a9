import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { layoutStyles, usePalette } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { Logo, Pill } from '../ui';

const MIN_SIZE = 180;
const MAX_SIZE = 330;
/** The height of the text and buttons below the hero. */
const RESERVED_HEIGHT = 445;
const LOGO_SIZE_RATIO = 0.34;
const RING_RADIUS = 33;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ARC_DASHES = [RING_LENGTH * 0.21, RING_LENGTH];
const ARC_COLORS = ['accent', 'info', 'reward', 'success'] as const;

/** The logo on a weight plate, whose rim is a goal ring that four lifters close together. */
export function WelcomeHero(): ReactElement {
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - top - bottom - RESERVED_HEIGHT;
  const size = clampValue(availableHeight, MIN_SIZE, MAX_SIZE);
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.hero]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id="welcomeGlow">
            <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill="url(#welcomeGlow)" />
        <Circle r={39} fill={colors.card} stroke={colors.raised} strokeWidth={0.6} />
        {ARC_COLORS.map((color, index) => (
          <Circle
            key={color}
            r={RING_RADIUS}
            fill="none"
            stroke={colors[color]}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={ARC_DASHES}
            transform={`rotate(${index * 90 - 83})`}
          />
        ))}
        <Circle r={26} fill={colors.screen} stroke={colors.raised} strokeWidth={1.2} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        <Logo size={size * LOGO_SIZE_RATIO} />
      </View>
      <Pill label="100×5" icon="check" tone="success" style={[styles.pill, styles.setPill]} />
      <Pill
        label="New PR"
        icon="emoji-events"
        tone="accent"
        style={[styles.pill, styles.recordPill]}
      />
      <Pill label="Goal met" icon="redeem" tone="reward" style={[styles.pill, styles.goalPill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center', width: '100%', maxWidth: MAX_SIZE },
  pill: { position: 'absolute' },
  setPill: { top: '12%', left: '2%', transform: [{ rotate: '-6deg' }] },
  recordPill: { top: '22%', right: 0, transform: [{ rotate: '5deg' }] },
  goalPill: { bottom: '10%', left: '3%', transform: [{ rotate: '4deg' }] },
});
