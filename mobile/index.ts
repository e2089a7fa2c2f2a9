import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from './App';
import { runBackgroundSync } from './src/actions/account/backgroundSync';
import { createProductionServices } from './src/adapters/productionServices';
import { loadFonts } from './src/theme/fonts';

void preventAutoHideAsync();
void loadFonts();

const services = createProductionServices(process.env.EXPO_PUBLIC_API_URL);
services.backgroundScheduler.defineTask(() => runBackgroundSync(services));

// On Android a gesture root ignores pointerEvents, so it must enclose the app and never overlay it.
registerRootComponent(() =>
  createElement(GestureHandlerRootView, null, createElement(App, { services })),
);
