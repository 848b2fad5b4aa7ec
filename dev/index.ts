import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';

import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
