import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import App from '../../app/App';
import { secureStore } from '../../app/src/services/device/secureStore';
import { session } from '../../app/src/services/session';
import { signUpShop } from '../support/shop';
import {
  button,
  fill,
  followLink,
  openApp,
  press,
  signIn,
} from './support/app';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

test('a technician connects a new phone, signs in and signs out', async () => {
  const shop = await signUpShop(server);
  await openApp(await shop.hire('tech', { name: 'Terry Vance' }));
  expect(await secureStore.get()).toEqual(expect.any(String));

  await press('More');
  expect(await screen.findByText('Terry Vance')).toBeVisible();

  await press('Sign out');
  await button('Sign in');
  await waitFor(async () => expect(await secureStore.get()).toBeNull());
});

test('a link opens its screen', async () => {
  const shop = await signUpShop(server);
  await openApp(shop.owner);
  await followLink('sync');
  expect(await screen.findByRole('heading', { name: 'Sync' })).toBeVisible();
});

test.each([
  'launched the app',
  'came before it had a server',
  'came at sign-in',
])('a link that %s opens after signing in, and only that once', async when => {
  const { owner } = await signUpShop(server);
  const syncHeading = { name: 'Sync' };
  if (when === 'launched the app')
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('pilotlight://app/sync');
  render(<App />);
  await fill({ 'Server address': owner.serverUrl });
  if (when === 'came before it had a server') await followLink('sync');
  await press('Connect');
  await button('Sign in');
  if (when === 'came at sign-in') await followLink('sync');
  await fill({ Email: owner.email, Password: owner.password });
  await press('Sign in');
  expect(await screen.findByRole('heading', syncHeading)).toBeVisible();

  await act(() => session.signOut());
  await signIn(owner);
  expect(screen.queryByRole('heading', syncHeading)).toBeNull();
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

test('Back returns to the step before, with what was typed', async () => {
  await openApp((await signUpShop(server)).owner);
  await press('Book a job');
  await press(/New customer/);
  await fill({
    Name: 'Marisol Peña',
    Phone: '614 555 0142',
    Address: '418 Alder St',
  });
  await press('Continue');
  await screen.findByLabelText('Step 2 of 3');

  if (Platform.OS === 'ios') await press('Back');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(await screen.findByDisplayValue('Marisol Peña')).toBeOnTheScreen();
});

test('a finger lifts a job, and its gesture runs on the UI thread', async () => {
  const shop = await signUpShop(server);
  await shop.book();
  await openApp(shop.owner);
  await button('Actions for Marisol Peña');

  const gestures = screen
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray();
  // One plain function among a gesture's worklets crashes a phone.
  expect(gestures.flatMap(({ handlers }) => handlers.isWorklet)).not.toContain(
    false,
  );

  const [{ handlers: hold }] = gestures;
  await act(async () => hold.onStart({ absoluteX: 100, absoluteY: 200 }));
  const hint = await screen.findByText('Drop on a lane or a day');
  await act(async () => hold.onEnd({}, false));
  await waitFor(() => expect(hint).not.toBeOnTheScreen());
});
