import { addDays, instantAt } from '@pilotlight/domain';
import { buildWebWithPush } from '../../../dev/web/build';
import { startTestServer } from '../../support/server';
import { signUpShop } from '../../support/shop';
import { connectStandIns } from '../../support/standIns';
import { expect, heading, press, test, text } from '../support';

test('7. A call missed at 21:00 gets the closed message, and the owner a push alert', async ({
  open,
  standIns,
}, { project }) => {
  // The released app is handed no PushGateway, so this serves the one that has the local gateway.
  test.slow();
  const server = await startTestServer({
    WEB_ROOT: await buildWebWithPush(standIns.push.url, {
      name: `push-${project.name}`,
    }),
  });
  try {
    const shop = await signUpShop(server, {
      hours: Array(7).fill({ from: '08:00', to: '17:00' }),
    });
    const line = await connectStandIns(shop, standIns, ['phoneLine', 'push']);
    const page = await open(shop.owner, `${server.url}/app/alerts`, {
      serviceWorkers: 'block',
    });
    await expect.poll(() => standIns.push.devices.size).toBe(1);

    // With sync cut off, only the push can bring the alert.
    await page.route('**/sync?*', route => route.abort());
    await Promise.all([page.waitForEvent('requestfailed'), shop.book()]);
    await line.missCall('+16145550177', {
      at: instantAt(addDays(shop.today, -1), '21:00', shop.timezone),
    });

    await expect
      .poll(() => standIns.texts.sentTo('+16145550177'))
      .toEqual([expect.stringContaining("We're closed")]);
    const banner = page
      .getByRole('alert')
      .filter({ hasText: 'After-hours call' });
    await expect(banner).toContainText('(614) 555-0177 called at 9:00 PM');
    await expect(text(page, 'No alerts')).toBeVisible();

    await press(page, 'Hide alert');
    await page.unrouteAll();
    await page.reload();
    await expect(heading(page, 'Unread')).toBeVisible();
    await expect(banner).toBeHidden();
    await press(page, /After-hours call/);
    await expect(heading(page, '(614) 555-0177')).toBeVisible();
    await page.close();
  } finally {
    await server.close();
  }
});
