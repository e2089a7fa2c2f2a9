import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a full touch target. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      controlProps={{ role: 'switch', 'aria-checked': isOn, disabled }}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    width: sizes.button,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: sizes.iconMedium,
    height: sizes.iconMedium,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
