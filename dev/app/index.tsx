import { App } from '@rackmates/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import './coveredScreens.css';
import { devServices } from './devServices';
import { DevPanel } from './panel/DevPanel';
import { syncClockOffset } from './standIns/offsetClock';

// Another window may have advanced the clock. Without the server, the stored offset still applies.
const refreshClock = (): void => void syncClockOffset().catch(() => undefined);
window.addEventListener('focus', refreshClock);
refreshClock();

function DevApp(): ReactElement {
  return (
    <DevPanel>
      <App services={devServices} />
    </DevPanel>
  );
}

registerRootComponent(DevApp);
