import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { watchConnection } from '../../app/src/services/device/connectivity';
import { returnToForeground } from './support/phone';

// The real library, so that the probes it makes can be seen.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      ...mockSystemVerdict(false),
    }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

/** Only Android says whether it thinks that the internet is reachable. */
function mockSystemVerdict(isInternetReachable) {
  return require('react-native').Platform.select({
    android: { isInternetReachable },
  });
}

const changeNetwork = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: isConnected ? 'cellular' : 'none',
    isConnected,
    ...mockSystemVerdict(isConnected),
  });

test('follows the server, and probes no other host', async () => {
  const probe = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200 });
  const onChange = jest.fn();
  const reported = reachable =>
    waitFor(() => expect(onChange).toHaveBeenLastCalledWith(reachable));

  // A shop's own Wi-Fi can reach its server with no internet.
  const stop = watchConnection('https://shop.example', onChange);
  await reported(true);

  changeNetwork(false);
  await reported(false);
  changeNetwork(true);
  await reported(true);

  probe.mockResolvedValue({ status: 503 });
  onChange.mockClear();
  await returnToForeground();
  await reported(false);
  expect(onChange).toHaveBeenNthCalledWith(1, true);

  stop();
  const urls = probe.mock.calls.map(([url]) => url);
  expect(new Set(urls)).toEqual(new Set(['https://shop.example/health']));
});

test('stays reachable when Android repeats that it has no internet', async () => {
  const probe = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200 });
  const onChange = jest.fn();
  const stop = watchConnection('https://shop.example', onChange);
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(true));

  probe.mockClear();
  await returnToForeground();
  await waitFor(() => expect(probe).toHaveBeenCalled());
  stop();
  expect(onChange).toHaveBeenLastCalledWith(true);
});
