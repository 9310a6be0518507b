import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../shared/device/system';

/** What tells one network from another. NetInfo also reports changes of signal and speed. */
function identify({ type, isConnected, details }: NetInfoState): string {
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return JSON.stringify([type, isConnected, address]);
}

export function createConnectivity(): Connectivity {
  // By default NetInfo pings Google. The group's own server is the app's only peer.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: (listener) => {
      let lastNetwork: string | undefined;
      return NetInfo.addEventListener((state) => {
        const network = identify(state);
        // The first report is how things stand, not a change.
        const hasChanged = lastNetwork !== undefined && network !== lastNetwork;
        lastNetwork = network;
        if (hasChanged) listener();
      });
    },
  };
}
