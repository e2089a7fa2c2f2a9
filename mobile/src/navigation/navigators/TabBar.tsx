import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useInvitations } from '../../components/challenges/useInvitations';
import { useUnreadCount } from '../../components/chat/useUnreadCount';
import { CountBadge, Icon, Row, Text, Touchable, type IconName } from '../../components/ui';
import { ActiveWorkoutBar } from '../../components/workout/ActiveWorkoutBar';
import { defineStyles, layoutStyles, sizes, spacing } from '../../theme';
import type { TabName } from '../routes/tabs';
import { TABS } from '../routes/tabs';

const TAB_ICONS: Record<TabName, IconName> = {
  HomeTab: 'home',
  CrewsTab: 'groups',
  ChallengesTab: 'emoji-events',
  ProfileTab: 'person',
};
const MAX_LABEL_FONT_SCALE = 1.2;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isSelected: boolean;
  badgeCount: number;
}

/** Memoised, because the bar re-renders on every navigation inside a tab. */
const TabButton = memo(function TabButton({
  tab: { name, firstScreen },
  routeKey,
  isSelected,
  badgeCount,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${firstScreen}, ${badgeCount} new` : firstScreen}
      aria-selected={isSelected}
      isRepeatable
      onPress={() => {
        // The selected tab's stack returns to its first screen on this event.
        navigation.emit({
          type: 'tabPress',
          target: routeKey,
          canPreventDefault: true,
        });
        if (!isSelected) navigation.navigate(name);
      }}
      style={[layoutStyles.fill, layoutStyles.centered, styles.tab]}
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <Text variant="smallBold" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {firstScreen}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const badgeCounts: Partial<Record<TabName, number>> = {
    CrewsTab: useUnreadCount(),
    ChallengesTab: useInvitations().length,
  };
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <ActiveWorkoutBar />
      <Row role="tablist" style={styles.tabs}>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            routeKey={state.routes[index]?.key}
            isSelected={state.index === index}
            badgeCount={badgeCounts[tab.name] ?? 0}
            navigation={navigation}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { backgroundColor: colors.screen },
  tabs: { borderTopWidth: 2, borderColor: colors.brand },
  tab: { minHeight: sizes.header, gap: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, left: '56%' },
}));
