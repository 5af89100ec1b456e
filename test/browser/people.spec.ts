import { randomUUID } from 'node:crypto';
import { editLine, Payment } from '@pilotlight/domain';
import { call, queued } from '../support/account';
import { cash } from '../support/books';
import { connectStandIns } from '../support/standIns';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  fill,
  heading,
  press,
  tap,
  test,
  text,
} from './support';

const newLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});
const flip = (page, name: string) =>
  tap(page.getByRole('switch', { name, exact: true }));

test('an owner adds a technician on the spot, and sets their pay', async ({
  shop,
  open,
}) => {
  const login = newLogin();
  const page = await open(shop.owner, 'people');
  await press(page, 'New person');
  await fill(page, {
    Name: 'Nico Ames',
    Email: shop.owner.email,
    Password: login.password,
  });
  await press(page, 'Add person');
  await expect(
    text(page, 'That email is already in use.').first(),
  ).toBeVisible();
  await expectAccessible(page);
  await fill(page, { Email: login.email });
  await press(page, 'Add person');

  await press(page, /Nico Ames/);
  await press(page, /No rate set/);
  await fill(dialog(page), { 'Hourly rate': '28.50' });
  await press(dialog(page), 'Save');
  await expect(button(page, /^\$28\.50 an hour/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cannot see' })).toContainText(
    'What parts cost the shop',
  );
  await expectAccessible(page);

  const phone = await open(login, 'people');
  await expect(text(phone, 'You don’t have access to this')).toBeVisible();
});

test(
  'an invited person joins by the mailed link, which works once',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    await connectStandIns(shop, standIns, ['mail']);
    const { email, password } = newLogin();
    const page = await open(shop.owner, 'people');
    await press(page, 'New person');
    await fill(page, { Name: 'Nico Ames', Email: email });
    await choose(page, 'Invite them');
    await press(page, 'Add and invite');
    await expect(text(page, `Emailed to ${email}.`)).toBeVisible();
    const code = await text(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
    await press(page, 'Done');
    await expect(button(page, /Nico Ames/)).toContainText('Invited');

    const [link] = /http\S+/.exec(
      standIns.mail.received.find(mail => mail.to === email).text,
    );
    const phone = await open(null, link);
    await expect(heading(phone, 'Join Northside Appliance')).toBeVisible();
    await expectAccessible(phone);
    await fill(phone, { 'Choose a password': password });
    await press(phone, 'Join');
    await expect(button(phone, 'My Day')).toBeVisible();

    const latecomer = await open(null);
    await press(latecomer, 'I have an invitation');
    await fill(latecomer, { 'Invitation code': code });
    await press(latecomer, 'Continue');
    await expect(
      text(latecomer, /That code is wrong, used or expired/).first(),
    ).toBeVisible();
  },
);

test('a permission changed while its person is signed in takes effect with no restart', async ({
  shop,
  open,
}) => {
  const office = await shop.hire('office');
  const desk = await open(office, 'money');
  const refusal = text(desk, 'You don’t have access to this');
  await expect(refusal).toBeVisible();

  const page = await open(shop.owner, `people/${office.id}`);
  await flip(page, 'See Money today, reports and exports');
  await expect(text(page, 'Usually off for this role')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Can see' })).toContainText(
    'Takings',
  );
  await expect(text(desk, '$0.00').first()).toBeVisible();

  await press(page, 'Reset to the role’s permissions');
  await expect(refusal).toBeVisible();
  await expect(text(desk, '$0.00')).toHaveCount(0);

  await press(page, /Deactivate Olive/);
  await press(dialog(page), 'Deactivate');
  await expect(text(desk, 'Your account was deactivated.')).toBeVisible();
});

test(
  'a forgotten password is reset by a mailed code, which signs the other devices out',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    await connectStandIns(shop, standIns, ['mail']);
    const tech = await shop.hire('tech');
    const lostPhone = await open(tech);

    const page = await open(null);
    await fill(page, { Email: tech.email });
    await press(page, 'Forgot your password?');
    await expect(heading(page, 'Reset your password')).toBeVisible();
    await press(page, 'Send code');
    const mailed = () =>
      standIns.mail.received.find(mail => mail.to === tech.email);
    await expect.poll(mailed).toBeDefined();
    await fill(page, {
      Code: /^\w{4}-\w{4}$/m.exec(mailed().text)[0].toLowerCase(),
      'New password': randomUUID(),
    });
    await expectAccessible(page);
    await press(page, 'Save and sign in');

    await expect(button(page, 'My Day')).toBeVisible();
    await expect(
      text(lostPhone, 'You were signed out. Sign in again.'),
    ).toBeVisible();
  },
);

test(
  'a person signs out a lost device and changes their password',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const page = await open(tech, 'account');
    await press(page, 'Sign out Unnamed device');
    await press(dialog(page), 'Sign out device');
    await expect(text(page, 'Unnamed device')).toHaveCount(0);
    expect((await tech.get('/sync')).status).toBe(401);

    await press(page, /Change password/);
    await fill(dialog(page), {
      'Current password': 'a guess',
      'New password': randomUUID(),
    });
    await press(dialog(page), 'Save password');
    await expect(
      text(page, 'That is not your current password.').first(),
    ).toBeVisible();
    await fill(dialog(page), { 'Current password': tech.password });
    await press(dialog(page), 'Save password');
    await expect(text(page, 'Password changed.')).toBeVisible();
  },
);

test(
  'an owner accepts the cash that a deactivated technician’s phone hands in',
  { tag: '@phone' },
  async ({ shop, open, server }) => {
    const tech = await shop.hire('tech');
    const invoice = await shop.bill({
      jobId: (await shop.book({ techId: tech.id })).id,
    });
    await shop.owner.patch(`/users/${tech.id}`, { active: false });
    await call(`${server.url}/auth/hand-in`, 'POST', {
      refreshToken: tech.session.refreshToken,
      userId: tech.id,
      items: [queued(cash(invoice.id, 15_400))],
    });

    const page = await open(shop.owner, 'people');
    await press(page, 'Review');
    await expect(text(page, /Cash payment of \$154.00/)).toBeVisible();
    await press(page, 'Accept work');
    await expect(text(page, 'It was applied in their name.')).toBeVisible();
    expect((await shop.owner.rows()).all(Payment)).toMatchObject([
      { takenById: tech.id },
    ]);
  },
);

test(
  'an owner finds who changed a price',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const invoice = await shop.bill({
      jobId: (await shop.book({ techId: tech.id })).id,
    });
    await tech.save(editLine.with({ id: invoice.lineIds[0], unitCents: 8000 }));

    const page = await open(shop.owner, `invoices/${invoice.id}`);
    await press(page, /Who changed what/);
    await expect(
      text(page, /Dana Whitlock started Invoice #0001/),
    ).toBeVisible();
    await press(page, 'Changes by: Everyone');
    await press(dialog(page), 'Terry Vance');
    await expect(text(page, /Dana Whitlock started/)).toBeHidden();
    await expect(text(page, 'Price: $100.00 → $80.00')).toBeVisible();
    await expectAccessible(page);
  },
);
