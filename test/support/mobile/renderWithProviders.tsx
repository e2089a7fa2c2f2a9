import { OverlayHost } from '@rackmates/mobile/src/components/ui';
import { queryClient } from '@rackmates/mobile/src/services/queryClient';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <OverlayHost>
          <NavigationContainer>{children}</NavigationContainer>
        </OverlayHost>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

export function renderWithProviders(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
