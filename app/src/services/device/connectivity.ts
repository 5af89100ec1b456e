import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Reports whether the shop's server answers, and reports `true` whenever the
 * app comes back to the foreground, since that is a good time to try again.
 * NetInfo has one configuration, so there can be one watcher at a time.
 */
export function watchConnection(
  serverUrl: string,
  onChange: (reachable: boolean) => void,
): () => void {
  // Must precede the first listener, which would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    // Android's own verdict is about the internet, not about this server.
    useNativeReachability: false,
  });

  let reported: boolean | undefined;
  const report = (reachable: boolean) => {
    reported = reachable;
    onChange(reachable);
  };

  const stopListening = NetInfo.addEventListener(state => {
    const reachable = state.isInternetReachable;
    if (typeof reachable === 'boolean' && reachable !== reported) {
      report(reachable);
    }
  });
  const foreground = AppState.addEventListener('change', status => {
    if (status !== 'active') return;
    report(true);
    // iOS sends no network events to an app in the background.
    void NetInfo.refresh();
  });

  return () => {
    stopListening();
    foreground.remove();
    // NetInfo goes on probing after its last listener has left.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  };
}
