import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { TextInput } from 'react-native';
import type { PickedFile, Services } from '../../src/services/services';
import { browserSharing } from './browserSharing';
import { createMemoryNotifications } from './memoryNotifications';
import { createStorageTokenStore } from './storageTokenStore';
import { TypedDateTimePicker } from './TypedDateTimePicker';

async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
  return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
}

/** Stand-ins for the services that only a phone has. */
export const browserServices: Partial<Services> = {
  tokenStore: createStorageTokenStore(AsyncStorage),
  // A browser reports offline on a computer without a network, although the local server answers.
  connectivity: { isOnline: () => true, subscribe: () => () => undefined },
  notifications: createMemoryNotifications(),
  sharing: browserSharing,
  pickFile: pickBrowserFile,
  openSystemSettings: () => Promise.resolve(window.alert('On a phone, this opens Settings.')),
  playHaptic: () => undefined,
  DateTimePicker: TypedDateTimePicker,
  SheetTextInput: TextInput,
};
