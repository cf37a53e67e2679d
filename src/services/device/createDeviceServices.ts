import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';
import type { Services } from '../services';
import { deviceBilling } from './deviceBilling';
import { createDeviceConnectivity } from './deviceConnectivity';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceNotifications } from './deviceNotifications';
import { deviceSharing } from './deviceSharing';
import { deviceTokenStore } from './deviceTokenStore';
import { pickDeviceFile } from './pickDeviceFile';

const DATABASE_NAME = 'buildkeep.db';

export function createDeviceServices(apiUrl: string): Services {
  return {
    getNow: () => Date.now(),
    createId: randomUUID,
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    keyValueStorage: AsyncStorage,
    tokenStore: deviceTokenStore,
    api: { baseUrl: apiUrl },
    connectivity: createDeviceConnectivity(),
    billing: deviceBilling,
    notifications: createDeviceNotifications(),
    sharing: deviceSharing,
    readClipboard: () => getStringAsync(),
    pickFile: pickDeviceFile,
    openSystemSettings: () => Linking.openSettings(),
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    DateTimePicker: DeviceDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
