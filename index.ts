import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { getApiUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
