import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Connectivity, Services } from '../src/services/services';
import { createObservable } from '../src/utils/observable';
import { getDevApiUrl } from './devApiUrl';
import { browserServices } from './standIns/browserServices';
import { createFakeBilling } from './standIns/fakeBilling';
import { createDevNotifications } from './standIns/devNotifications';

const platformServices: Services = {
  ...createDeviceServices(getDevApiUrl()),
  ...(Platform.OS === 'web' ? browserServices : {}),
};

export const isForcedOffline = createObservable(false);

/** How far the dev menu has moved the app's clock ahead. */
export const clockOffsetMs = createObservable(0);

function getNow(): number {
  return platformServices.getNow() + clockOffsetMs.getValue();
}

export const fakeBilling = createFakeBilling(AsyncStorage, getNow);

const connectivity: Connectivity = {
  isOnline: () => !isForcedOffline.getValue() && platformServices.connectivity.isOnline(),
  subscribe(onChange) {
    const unsubscribers = [
      isForcedOffline.subscribe(onChange),
      platformServices.connectivity.subscribe(onChange),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

export const devServices: Services = {
  ...platformServices,
  getNow,
  connectivity,
  billing: fakeBilling,
  notifications: createDevNotifications(platformServices.notifications),
};
