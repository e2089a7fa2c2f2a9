import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findTabStartingWith, TABS } from '../routes/tabs';
import { renderStackScreens, Stack, STACK_OPTIONS } from './stackScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function TabStack({ route }: { route: RouteProp<ParamListBase> }): ReactElement {
  const firstScreen = TABS.find((tab) => tab.name === route.name)?.firstScreen;
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={STACK_OPTIONS}>
      {renderStackScreens((name, placement) =>
        findTabStartingWith(name)
          ? name === firstScreen
          : TABS.some((tab) => tab.name === placement),
      )}
    </Stack.Navigator>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={STACK_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
