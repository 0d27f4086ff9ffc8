import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useServerAddress } from './serverAddress';

interface Connection {
  /** The device has a network. It need not reach the Internet: the server may be on the LAN. */
  online: boolean;
  /** The health route answered the last probe. */
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({
  online: Platform.OS !== 'web' || navigator.onLine,
  serverAnswers: false,
}));

export const useOnline = (): boolean => useConnection((connection) => connection.online);

export const isOnline = (): boolean => useConnection.getState().online;

function watchNetwork({ address }: { address: string }): void {
  // Left alone, NetInfo probes a Google address. Configuring it also drops earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${address}/api/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShouldRun: () => address !== '',
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    useConnection.setState({
      online: isConnected !== false,
      serverAnswers: isInternetReachable === true,
    }),
  );
}

watchNetwork(useServerAddress.getState());
useServerAddress.subscribe(watchNetwork);

if (Platform.OS === 'web') {
  // In Chromium NetInfo listens only to `navigator.connection`, which can miss these.
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => void NetInfo.refresh());
  }
}
