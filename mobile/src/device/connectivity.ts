import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/system.ts';

/** A state that is not known yet counts as online, so no banner flashes at launch. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  let wasOnline: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online !== wasOnline) {
      wasOnline = online;
      listener(online);
    }
  });
}

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone, netinfo polls Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return { watch: watchOnline };
}
