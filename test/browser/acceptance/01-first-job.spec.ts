import { randomUUID } from 'node:crypto';
import { addDays, Appliance, Job, localDay } from '@pilotlight/domain';
import { Account } from '../../support/account';
import { keepClearOfMidnight } from '../../support/midnight';
import {
  choose,
  expect,
  expectAccessible,
  fill,
  press,
  tap,
  test,
} from '../support';
import { dayTile, jobCard, tray } from '../support/board';

test('check 1: a new owner’s first job, for tomorrow morning, appears in the Unassigned tray', async ({
  open,
  server,
  isMobile,
  timezoneId,
}) => {
  const login = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  await keepClearOfMidnight(timezoneId);
  const tomorrow = addDays(localDay(new Date().toISOString(), timezoneId), 1);
  const page = await open(null);
  const next = async () => isMobile && press(page, 'Continue');

  await press(page, 'Create a shop');
  await fill(page, {
    'Your name': 'Dana Whitlock',
    Email: login.email,
    Password: login.password,
  });
  await next();
  await fill(page, { 'Shop name': 'Northside Appliance' });
  await next();
  await press(page, 'Create shop');

  await press(page.getByRole('navigation'), 'Book a job');
  await press(page, 'New customer');
  await fill(page, {
    Name: 'Marisol Peña',
    Phone: '614 555 0142',
    Address: '418 Alder St, Columbus',
  });
  await next();
  await choose(page, 'Washer');
  await choose(page, 'Whirlpool');
  await tap(page.getByRole('checkbox', { name: 'Won’t drain' }));
  await expectAccessible(page);
  await next();
  await tap(dayTile(page, tomorrow));
  await choose(page, 'Unassigned, AM');
  await press(page, 'Book job');

  await expect(jobCard(tray(page), 'Marisol Peña')).toBeVisible();
  const owner = await Account.signIn(server.url, login.email, login.password);
  await expect
    .poll(async () => (await owner.rows()).all(Job))
    .toMatchObject([
      {
        date: tomorrow,
        window: 'AM',
        techId: null,
        status: 'Requested',
        problem: 'Won’t drain',
      },
    ]);
  expect((await owner.rows()).all(Appliance)).toMatchObject([
    { type: 'Washer', brand: 'Whirlpool' },
  ]);
});
