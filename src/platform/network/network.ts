import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '@/core/network/network';

export function createNetwork(): Network {
  // By default, NetInfo polls a Google server on iOS and the app's own origin in a browser.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `refresh` asks the system again, because iOS reports no changes to a background app.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}

/** An unknown state counts as connected, so that the request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}
