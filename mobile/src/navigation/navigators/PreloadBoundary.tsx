import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { IsPreloadedContext } from '../../hooks/ui/useIsPreloaded';

/** Renders a preloaded screen at idle priority, and without its effects and subscriptions. */
export function PreloadBoundary({ children }: { children: ReactNode }): ReactElement {
  const { key: routeKey } = useRoute();
  const isInStack = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  // The focus changes one commit before the navigation state does.
  const isOpen = useIsFocused() || isInStack;
  // Restoring an earlier navigation state preloads the same route again, which must start afresh.
  const [{ wasOpen, closeCount }, setHistory] = useState({ wasOpen: isOpen, closeCount: 0 });
  if (isOpen !== wasOpen) setHistory({ wasOpen: isOpen, closeCount: closeCount + Number(wasOpen) });

  return (
    <IsPreloadedContext value={!isOpen}>
      <Activity key={closeCount} mode={isOpen ? 'visible' : 'hidden'}>
        {children}
      </Activity>
    </IsPreloadedContext>
  );
}
