import { addDays, Document, editJob, Job, Photo } from '@pilotlight/domain';
import { onBehalfOf, shelveSettled } from '../../server/src/store';
import { cash } from '../support/books';
import { picture } from '../support/pictures';
import {
  button,
  choose,
  dialog,
  expect,
  fill,
  goOffline,
  goOnline,
  heading,
  press,
  signIn,
  tap,
  test,
  text,
} from './support';

const phone = { tag: '@phone' };

const summary = page => page.getByRole('group', { name: 'Summary' });
const section = (page, name: string) =>
  page.getByRole('region', { name, exact: true });

async function takePhoto(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Take photo'),
  ]);
  await chooser.setFiles({
    name: 'plate.png',
    mimeType: 'image/png',
    buffer: picture(),
  });
}

async function addNote(page, note: string) {
  await fill(page, { 'New note': note });
  await press(page, 'Add note');
  await expect(button(page, 'Add note')).toBeHidden();
}

async function aJob(shop, values = {}) {
  const tech = await shop.hire('tech');
  const { id } = await shop.book({ techId: tech.id, ...values });
  return { tech, id, path: `jobs/${id}` };
}

test(
  'a photo taken offline outlives a reload, and its upload holds up nothing',
  phone,
  async ({ shop, open }) => {
    const { tech, path } = await aJob(shop);
    const page = await open(tech, path);
    await expect(summary(page)).toBeVisible();
    await goOffline(page);
    await takePhoto(page);
    await expect(section(page, 'Photos')).toContainText('Waiting');
    await addNote(page, 'Pump is seized');

    await page.reload();
    await expect(section(page, 'Photos').locator('img')).toHaveJSProperty(
      'naturalWidth',
      40,
    );

    let release;
    const slowSignal = new Promise(resolve => (release = resolve));
    await page
      .context()
      .route('**/photos/*', route => slowSignal.then(() => route.continue()));
    await goOnline(page);
    const office = await open(shop.owner, path);
    await expect(section(office, 'Notes')).toContainText('Pump is seized');
    await expect(section(office, 'Photos')).toContainText('Not sent yet');

    release();
    await expect(section(office, 'Photos').locator('img')).toHaveJSProperty(
      'naturalWidth',
      40,
    );
    await expect(section(page, 'Photos')).not.toContainText('Waiting');
  },
);

test(
  'a refused upload is shown, and is still there after signing out and in',
  phone,
  async ({ shop, open }) => {
    const { tech, path } = await aJob(shop);
    const page = await open(tech, path, { serviceWorkers: 'block' });
    // As a proxy with a small limit of its own would answer.
    await page.route('**/photos/*', route => route.fulfill({ status: 413 }));
    await takePhoto(page);
    await expect(
      text(page, 'A photo for Marisol Peña’s job was not sent'),
    ).toBeVisible();

    await page.goto('more');
    await expect(button(page, 'Sync: 1 refused')).toBeVisible();
    await press(page, 'Sign out');
    await press(dialog(page), 'Sign out anyway');
    await signIn(page, tech);
    await expect(button(page, 'Send again')).toBeVisible();
    await page.unroute('**/photos/*');
    await press(page, 'Send again');

    await expect
      .poll(async () => (await shop.owner.rows()).all(Photo))
      .toMatchObject([{ uploaded: true }]);
  },
);

test(
  'a denied camera and location turn off photos and navigation, and say why',
  phone,
  async ({ shop, open }) => {
    const { tech, path } = await aJob(shop);
    // Granting one permission denies the rest.
    const page = await open(tech, path, { permissions: ['notifications'] });

    await expect(text(page, 'Camera access is off')).toBeVisible();
    await expect(button(page, 'Take photo')).toBeDisabled();
    await expect(text(page, 'Location access is off')).toBeVisible();
    await expect(button(page, 'Navigate')).toBeDisabled();

    await page.context().grantPermissions(['camera', 'geolocation']);
    await expect(button(page, 'Take photo')).toBeEnabled();
    await expect(button(page, 'Navigate')).toBeEnabled();
  },
);

test(
  'a job needs an unlisted part, keeps the note left in its box, is booked again, and is finished into its invoice',
  phone,
  async ({ shop, open }) => {
    const { tech, id, path } = await aJob(shop);
    const page = await open(tech, path);
    await press(page, 'Start job');
    await press(page, 'Edit appliance');
    await fill(dialog(page), { Serial: 'CX900' });
    await press(dialog(page), 'Save appliance');
    await fill(page, { 'New note': 'Pump is seized' });
    await press(page, 'New estimate');
    await press(page, 'Add part');
    await dialog(page).getByRole('searchbox').fill('Drain pump W105');
    await press(dialog(page), 'Not on the list');
    await fill(dialog(page), { Price: '78.50' });
    await press(dialog(page), 'Add to estimate');
    await expect(dialog(page)).toBeHidden();
    await press(page, 'Back');
    await press(page, 'Needs parts');
    await press(dialog(page), 'Wait for parts');
    await expect(button(page, 'Go to My Day')).toBeVisible();

    const office = await open(await shop.hire('office'), path);
    await expect(section(office, 'Appliance')).toContainText('CX900');
    await expect(section(office, 'Notes')).toContainText('Pump is seized');
    await expect(summary(office)).toContainText(
      'Parts needed: Drain pump W105',
    );
    await press(office, 'Book return visit');
    await tap(
      office
        .getByRole('radiogroup', { name: 'Suggested' })
        .getByRole('radio')
        .last(),
    );
    await expect(summary(page)).toContainText('Scheduled');
    await expect(section(page, 'Notes')).toContainText('Visit: needed parts');

    await press(page, 'Start job');
    await press(page, 'Finish and invoice');
    await press(page, 'Accept estimate');
    await press(page, 'Convert to invoice');
    await expect(heading(page, /^Invoice/)).toBeVisible();
    await expect
      .poll(async () => (await shop.owner.rows()).find(Job, id))
      .toMatchObject({ status: 'Completed', billing: 'invoiced' });
  },
);

test(
  'a recall is finished at no charge, and leads on to My Day',
  phone,
  async ({ shop, open }) => {
    const { tech, id } = await aJob(shop, { isRecall: true, date: shop.today });
    const page = await open(tech);
    await press(page, 'Start');
    await press(page, 'Finish, no charge');
    await press(page, 'Go to My Day');
    await expect(heading(page, 'My Day')).toBeVisible();
    await expect
      .poll(async () => (await shop.owner.rows()).find(Job, id))
      .toMatchObject({ status: 'Completed', noCharge: true });
  },
);

test('the office edits a job, reports nobody home and cancels it with a reason', async ({
  shop,
  open,
}) => {
  const { path } = await aJob(shop, { status: 'EnRoute' });
  await shop.book({}, { name: 'Oakline Rentals', phone: '+16145550177' });
  const page = await open(await shop.hire('office'), path);

  await press(page, 'Edit job');
  await choose(dialog(page), 'Diagnosis');
  await fill(dialog(page), { Problem: 'Leaks at the door' });
  await tap(dialog(page).getByRole('switch', { name: 'Recall' }));
  await tap(text(dialog(page), 'Who pays'));
  await dialog(page).locator('input').fill('oakline');
  await tap(text(dialog(page), 'Oakline Rentals'));
  await press(dialog(page), 'Save');
  await expect(summary(page)).toContainText(
    /Recall.*Leaks at the door.*Oakline Rentals/,
  );

  await press(page, 'Nobody home');
  await press(dialog(page), 'Report nobody home');
  await expect(button(page, 'Book a new time')).toBeVisible();

  await press(page, 'More actions');
  await press(dialog(page), 'Cancel job');
  await choose(dialog(page), 'Working again');
  await press(dialog(page), 'Cancel job');
  await expect(summary(page)).toContainText('Canceled: Working again');
});

test(
  'an old job opens from the server, and a job taken away while open says so',
  phone,
  async ({ shop, open, server }) => {
    const { tech, id, path } = await aJob(shop);
    const old = await shop.book(
      {
        techId: tech.id,
        date: addDays(shop.today, -400),
        status: 'Completed',
        noCharge: true,
      },
      { name: 'Otto Lang' },
    );
    await server.services.writer.locked(onBehalfOf(shop.id), ({ commit }) =>
      shelveSettled(commit),
    );
    expect((await tech.rows()).find(Job, old.id)).toBeUndefined();

    const page = await open(tech, `jobs/${old.id}`);
    await expect(heading(page, 'Otto Lang')).toBeVisible();
    await expect(section(page, 'Appliance')).toContainText('WTW5000DW');

    await page.goto(path);
    await expect(summary(page)).toBeVisible();
    await shop.owner.save(editJob.with({ id, techId: null }));
    await expect(text(page, 'This job is no longer yours')).toBeVisible();
  },
);

test(
  'a technician’s own earlier visit fetches its invoice from the server',
  phone,
  async ({ shop, open, server }) => {
    const tech = await shop.hire('tech');
    const old = await shop.book({ techId: tech.id, status: 'Completed' });
    await shop.owner.save(
      cash((await shop.bill({ jobId: old.id })).id, 15_400),
    );
    await shop.book({ ...old.ids, techId: tech.id });
    await server.services.writer.locked(onBehalfOf(shop.id), ({ commit }) =>
      shelveSettled(commit, new Date(addDays(shop.today, 9))),
    );
    const held = await tech.rows();
    expect([held.all(Job).length, held.all(Document).length]).toEqual([2, 0]);

    const page = await open(tech, `jobs/${old.id}`);
    await expect(section(page, 'Estimates and invoices')).toContainText(
      '$154.00',
    );
  },
);
