import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// NetInfo's reachability probe contacts a third-party host. This must run before any listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The device's own view, which can be wrong in either direction. */
export function useIsOffline(): boolean {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setIsOffline(isConnected === false)),
    [],
  );
  return isOffline;
}
