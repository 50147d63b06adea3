import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { SyncEngine } from './syncEngine';

/** Starts `engine` and tells it when the app changes state and when the device changes network. */
export function subscribeToDeviceEvents(engine: SyncEngine): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';
  if (!isInBackground) engine.enterForeground();
  // `inactive` (the app switcher, a system prompt) is brief and JavaScript keeps running, so it is ignored.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') engine.enterBackground();
    else if (state === 'active' && isInBackground) engine.enterForeground();
    else return;
    isInBackground = state === 'background';
  });

  let previousNetwork: NetInfoState | undefined;
  const unsubscribeNetInfo = NetInfo.addEventListener(network => {
    const isConnected = network.isConnected !== false;
    const hasChanged = previousNetwork
      ? previousNetwork.isConnected !== network.isConnected || previousNetwork.type !== network.type
      : !isConnected;
    previousNetwork = network;
    if (hasChanged) engine.reportNetworkChange(isConnected);
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeNetInfo();
  };
}
