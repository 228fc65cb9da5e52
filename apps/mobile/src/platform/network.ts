import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll a Google address. The engine probes the farm's own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether there is a network. A system that does not know yet counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    onChange(isConnected !== false);
  });
}
