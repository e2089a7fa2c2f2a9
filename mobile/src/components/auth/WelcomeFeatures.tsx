import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, radii, sizes, spacing, usePalette, type Tone } from '../../theme';
import { Icon, ListRow, type IconName } from '../ui';

const FEATURES: { icon: IconName; tone: Tone; title: string; subtitle: string }[] = [
  {
    icon: 'bolt',
    tone: 'success',
    title: 'Log a set in one tap',
    subtitle: "Last time's numbers, even offline",
  },
  {
    icon: 'groups',
    tone: 'info',
    title: 'Train with your crew',
    subtitle: "See who's lifting and join in",
  },
  {
    icon: 'local-fire-department',
    tone: 'accent',
    title: 'Keep the streak alive',
    subtitle: 'Weekly goals, ranks and challenges',
  },
];

export function WelcomeFeatures(): ReactElement {
  const colors = usePalette();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, tone, ...text }) => (
        <ListRow
          key={icon}
          {...text}
          leading={
            <View
              style={[
                layoutStyles.centered,
                styles.icon,
                { backgroundColor: colors[`${tone}Tint`] },
              ]}
            >
              <Icon name={icon} color={tone} />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: 288, marginTop: spacing.sm },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
});
