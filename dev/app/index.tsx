import { App } from '@rackmates/mobile/App';
import { runBackgroundSync } from '@rackmates/mobile/src/actions/account/backgroundSync';
import { loadFonts } from '@rackmates/mobile/src/theme/fonts';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import './coveredScreens.css';
import { devServices } from './devServices';
import { DevPanel } from './panel/DevPanel';
import { syncClockOffset } from './standIns/offsetClock';

// Another window may have advanced the clock. Without the server, the stored offset still applies.
const refreshClock = (): void => void syncClockOffset().catch(() => undefined);

function DevApp(): ReactElement {
  return (
    <DevPanel>
      <App services={devServices} />
    </DevPanel>
  );
}

// With DevTools or Playwright attached, Chromium parses the whole bundle again for the first stack
// trace that includes its top level, and libraries catch errors while they load.
queueMicrotask(() => {
  void loadFonts();
  window.addEventListener('focus', refreshClock);
  refreshClock();
  devServices.backgroundScheduler.defineTask(() => runBackgroundSync(devServices));
  registerRootComponent(DevApp);
});
