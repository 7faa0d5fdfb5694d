import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../src/services/ports/network';

export const network: Network = {
  onChange(listener) {
    // Not isInternetReachable: a server on the home network needs no internet.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
    return () => subscription.remove();
  },
};
