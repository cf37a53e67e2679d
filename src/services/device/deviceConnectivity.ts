import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createObservable } from '../../utils/observable';
import type { Connectivity } from '../services';

export function createDeviceConnectivity(): Connectivity {
  const isOnline = createObservable(true);

  function updateState(state: NetworkState): void {
    isOnline.setValue(state.isConnected !== false);
  }

  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);
  return { isOnline: isOnline.getValue, subscribe: isOnline.subscribe };
}
