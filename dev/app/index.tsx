import { App } from '@rackmates/mobile/App';
import { runBackgroundSync } from '@rackmates/mobile/src/actions/account/backgroundSync';
import { registerRootComponent } from 'expo';
import { useEffect, type ReactElement } from 'react';
import './coveredScreens.css';
import { devServices } from './devServices';
import { DevPanel } from './panel/DevPanel';
import { syncClockOffset } from './standIns/offsetClock';

// Another window may have advanced the clock. Without the server, the stored offset still applies.
const refreshClock = (): void => void syncClockOffset().catch(() => undefined);
window.addEventListener('focus', refreshClock);

devServices.backgroundScheduler.defineTask(() => runBackgroundSync(devServices));

function DevApp(): ReactElement {
  // With DevTools attached, a request from the bundle's top level makes the browser parse it again.
  useEffect(refreshClock, []);
  return (
    <DevPanel>
      <App services={devServices} />
    </DevPanel>
  );
}

registerRootComponent(DevApp);
