import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  press,
  test,
  text,
} from './support';

test('the header says when signal is lost, and stops when it returns', async ({
  open,
  shop,
}) => {
  const page = await open(shop.owner, 'more');
  await goOffline(page);
  await press(page, 'Sync: Offline');
  await expect(text(page, 'No connection')).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await expect(text(page, 'Everything is synced')).toBeVisible();
});
