import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createProductionServices } from './src/adapters/productionServices';

void preventAutoHideAsync();

const services = createProductionServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
