import { act, screen, waitFor } from '@testing-library/react-native';
import { mayOpen, screens } from '../../app/src/app/navigation/screens';
import { secureStore } from '../../app/src/services/device/secureStore';
import { signUpShop } from '../support/shop';
import { button, followLink, openApp, press } from './support/app';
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

test('every screen that an owner can reach without an id renders', async () => {
  const shop = await signUpShop(server);
  const job = await shop.book();
  await shop.bill({ jobId: job.id, customerId: job.ids.customerId });
  await openApp(shop.owner);

  const reachable = screens.filter(
    ({ name, path }) => mayOpen(shop.owner.user, name) && !path.includes(':'),
  );
  for (const { path, load } of reachable) {
    await followLink(path);
    const { default: Component } = await act(load);
    // A screen that throws is replaced by its error boundary.
    const mounted = screen.UNSAFE_queryAllByType(Component).length > 0;
    expect({ path, mounted }).toEqual({ path, mounted: true });
  }
});
