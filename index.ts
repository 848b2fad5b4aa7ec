import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
