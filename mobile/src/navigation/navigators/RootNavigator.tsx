import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { MessageBannerHost } from '../../components/chat/MessageBannerHost';
import { UserReportHost } from '../../components/safety/UserReportHost';
import { getServices } from '../../services/appServices';
import { useAuthStore } from '../../stores/account/authStore';
import { palettes, useScheme, type Palette } from '../../theme';
import { navigationRef } from '../routes/navigation';
import { findTabStartingWith } from '../routes/tabs';
import { linking, openDeferredLink, openPath } from './linking';
import { renderStackScreens, Stack, STACK_OPTIONS } from './stackScreens';
import { TabNavigator } from './TabNavigator';

function createNavigationTheme(baseTheme: Theme, { accent, screen }: Palette): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background: screen, card: screen },
  };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme(DarkTheme, palettes.dark),
  light: createNavigationTheme(DefaultTheme, palettes.light),
};
const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator(): ReactElement {
  const scheme = useScheme();
  const isSignedIn = useAuthStore(({ status }) => status === 'signedIn');
  // Screens hold on to the clients of the session in which they were mounted.
  const restartCount = useAuthStore((state) => state.restartCount);
  useEffect(openDeferredLink, [isSignedIn]);
  useEffect(() => getServices().localNotifications.onNotificationOpened(openPath), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[scheme]}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={openDeferredLink}
    >
      <Stack.Navigator
        key={restartCount}
        initialRouteName={isSignedIn ? 'Tabs' : 'Welcome'}
        screenOptions={STACK_OPTIONS}
      >
        {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {renderStackScreens((name, placement) =>
          isSignedIn ? placement !== 'auth' && !findTabStartingWith(name) : placement === 'auth',
        )}
      </Stack.Navigator>
      {isSignedIn && <UserReportHost />}
      {isSignedIn && <MessageBannerHost onOpenPath={openPath} />}
    </NavigationContainer>
  );
}
