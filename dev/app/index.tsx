import { App } from '@rackmates/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { devServices } from './devServices';

function DevApp(): ReactElement {
  return <App services={devServices} />;
}

registerRootComponent(DevApp);
