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
  let watching = true;
  let reported: boolean | undefined;
  const report = (reachable: boolean) => {
    if (!watching || reachable === reported) return;
    reported = reachable;
    onChange(reachable);
  };

  const probe = {
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => watching,
    // Android's own verdict is about the internet, not about this server.
    // NetInfo passes it on regardless, so each probe sets the record straight.
    useNativeReachability: false,
    async reachabilityTest({ status }: Response) {
      report(status === 200);
      return status === 200;
    },
  };

  // Must precede the first listener, which would probe a Google address.
  NetInfo.configure(probe);
  const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') report(isInternetReachable);
  });
  const foreground = AppState.addEventListener('change', status => {
    if (status !== 'active') return;
    reported = undefined;
    report(true);
    // iOS sends no network events to an app in the background.
    void NetInfo.refresh();
  });

  return () => {
    watching = false;
    stopListening();
    foreground.remove();
    // NetInfo goes on probing with no listeners, until it is configured again.
    NetInfo.configure(probe);
  };
}
