import { readFile } from 'node:fs/promises';
import {
  dialog,
  expect,
  expectAccessible,
  fill,
  press,
  tap,
  test,
  text,
} from './support';

test(
  'an owner connects a phone line and a mail server, and sees their true status',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    const page = await open(shop.owner, 'settings/add-ons');
    const card = page.getByRole('group', { name: 'Phone line' });
    await expect(card).toContainText('Not connected');
    await expectAccessible(page);
    await press(card, 'Connect');
    await fill(page, {
      'Gateway address': standIns.texts.url,
      'Shared secret': 'not the right secret',
    });
    await press(page, 'Save and test');
    await expect(
      text(dialog(page), 'did not accept the shop’s secret'),
    ).toBeVisible();
    await fill(page, { 'Shared secret': standIns.texts.secret });
    await press(page, 'Save and test');
    await expect(dialog(page)).toBeHidden();
    await expect(card).toContainText('Working');

    await press(
      page.getByRole('group', { name: 'Missed-call text-back' }),
      'Test',
    );
    await fill(page, { 'Your mobile': '614 555 0101' });
    await press(page, 'Send test');
    await expect(dialog(page)).toBeHidden();
    expect(standIns.texts.sentTo('+16145550101')).toHaveLength(1);

    standIns.texts.behave({ outcome: 'fail' });
    await press(card, 'Test');
    await expect(card).toContainText('Failing');
    await tap(card.getByRole('switch'));
    await expect(card).toContainText('Off');

    await page.goto('settings/email');
    const { host, port, user, secret, from } = standIns.mail.settings;
    await fill(page, {
      'SMTP server': host,
      Port: String(port),
      'User name': user,
      Password: secret,
      'Send from': from,
    });
    await press(page, 'Save and test');
    await expect(text(page, 'Working')).toBeVisible();
    expect(standIns.mail.received).toMatchObject([{ to: shop.owner.email }]);
  },
);

test(
  'the bookkeeper’s files download with nothing connected',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const page = await open(shop.owner, 'accounting');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(page, 'Download daily totals'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      `${shop.today},0.00`,
    );
  },
);
