import {
  addEventListener,
  configure,
  type NetInfoState,
  refresh,
} from '@react-native-community/netinfo';

import type { Connection, NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe calls Google. The queue's own requests tell whether the server is reachable.
  configure({ reachabilityShouldRun: () => false });
  return {
    getConnection: async () => classifyConnection(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(classifyConnection(state))),
  };
}

function classifyConnection({ type, isConnected, details }: NetInfoState): Connection {
  // A null `isConnected` means unknown, not offline.
  if (isConnected === false) return 'none';
  const isUnmeteredVpn = type === 'vpn' && !details.isConnectionExpensive;
  return type === 'wifi' || type === 'ethernet' || isUnmeteredVpn ? 'wifi' : 'cellular';
}
