import { OverlayHost } from '@rackmates/mobile/src/components/ui';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <NavigationContainer>{children}</NavigationContainer>
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

export function renderWithProviders(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
