import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { openScreen } from '../../navigation/routes/navigation';
import { useSheetStore } from '../../stores/overlays/sheetStore';
import { useIsResting, useRestCountdownStore } from '../../stores/workout/restStore';
import { defineStyles, layoutStyles, sizes } from '../../theme';
import { formatTimer } from '../../utils/format';
import { Pill, Touchable } from '../ui';

function CountdownPill(): ReactElement {
  const styles = useStyles();
  const remainingSec = useRestCountdownStore((countdown) => countdown.remainingSec);
  const label = remainingSec > 0 ? `Rest ${formatTimer(remainingSec)}` : 'Rest is over';
  return <Pill tone="accent" icon="timer" label={label} style={styles.pill} />;
}

/** The rest timer on a screen without the tabs. It stays after the rest, so that the screen does not move. */
export function RestBanner(): ReactElement | null {
  const styles = useStyles();
  const isResting = useIsResting();
  const isFocused = useIsFocused();
  const [isShown, setIsShown] = useState(false);
  const shouldShow = isFocused && (isResting || isShown);
  if (shouldShow !== isShown) setIsShown(shouldShow);
  if (!shouldShow) return null;
  return (
    <Touchable
      accessibilityHint="Opens your workout"
      onPress={() => openScreen('ActiveWorkout')}
      style={[layoutStyles.centered, styles.banner]}
    >
      <CountdownPill />
    </Touchable>
  );
}

const selectHasSheet = (sheets: object): boolean => Object.keys(sheets).length > 0;

/** The rest timer above a sheet, which covers the bars at the bottom. It lies exactly over a `RestBanner`. */
export function SheetRestBanner(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasSheet = useDeferredStore(useSheetStore, selectHasSheet);
  const isShown = useRestCountdownStore(({ remainingSec }) => hasSheet && remainingSec > 0);
  if (!isShown) return null;
  return (
    <View style={[layoutStyles.centered, styles.banner, styles.overlay, { top }]}>
      <CountdownPill />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: { minHeight: sizes.touchTarget },
  overlay: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
  pill: { borderColor: colors.accent, backgroundColor: colors.card },
}));
