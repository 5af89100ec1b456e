import { addDays, DayOff, editJob, formatDate, Job } from '@pilotlight/domain';
import { newJob, type TestShop } from '../support/shop';
import {
  button,
  choose,
  countTaps,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  heading,
  press,
  tap,
  test,
  text,
} from './support';
import {
  dayTile,
  drag,
  heldCard,
  jobCard,
  lane,
  laterMonday,
  middleOf,
  pickUp,
  pointerOn,
  tray,
} from './support/board';

const twelve = [
  'Ana',
  'Ben',
  'Cal',
  'Dee',
  'Eli',
  'Fay',
  'Gus',
  'Hal',
  'Ida',
  'Jon',
  'Kit',
  'Lou',
];

async function hire(shop: TestShop, names: string[], values = {}) {
  const ids = [];
  for (const name of names)
    ids.push((await shop.hire('tech', { name, ...values })).id);
  return ids;
}

const bookMany = (shop: TestShop, count: number, values) =>
  shop.owner.save(
    ...Array.from({ length: count }, () => newJob(values).intents).flat(),
  );

const onServer = (shop: TestShop, { id }) =>
  expect.poll(async () => (await shop.owner.rows()).find(Job, id), {
    timeout: 20_000,
  });

test('a job is dragged to another person and to the tray with no signal, and Undo restores it whole', async ({
  shop,
  open,
}) => {
  const date = laterMonday(shop);
  const [ana] = await hire(shop, ['Ana', 'Ben']);
  const job = await shop.book({
    date,
    techId: ana,
    status: 'EnRoute',
    routeOrder: 2,
  });
  const page = await open(shop.owner, `dispatch?date=${date}`);
  const card = jobCard(page, 'Marisol Peña');
  await expect(button(page, 'Ana Driving to Marisol Peña')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);

  await drag(card, lane(page, 'Ben', 'PM'));
  await expect(
    jobCard(lane(page, 'Ben', 'PM'), 'Marisol Peña'),
  ).toHaveAccessibleName(/418 Alder St, Pending sync/);
  await press(page, 'Undo');
  await expect(jobCard(lane(page, 'Ana', 'AM'), 'Marisol Peña')).toContainText(
    'On the way',
  );
  await goOnline(page);
  await expect(card).not.toHaveAccessibleName(/Pending sync/);
  await onServer(shop, job).toMatchObject({
    techId: ana,
    window: 'AM',
    status: 'EnRoute',
    routeOrder: 2,
  });

  await drag(card, tray(page));
  await onServer(shop, job).toMatchObject({
    techId: null,
    date,
    window: 'AM',
    status: 'Requested',
  });
  await expect(heading(page, 'Dispatch')).toBeVisible();
});

test('a job held over another date opens that day, and is dropped into one of its lanes', async ({
  shop,
  open,
}) => {
  const date = laterMonday(shop);
  const [tuesday, wednesday] = [addDays(date, 1), addDays(date, 2)];
  const [ana, ben] = await hire(shop, ['Ana', 'Ben']);
  const job = await shop.book({ date, techId: ana });
  const page = await open(shop.owner, `dispatch?date=${date}`);
  await dayTile(page, addDays(date, 3)).scrollIntoViewIfNeeded();

  const pointer = await pickUp(jobCard(page, 'Marisol Peña'));
  await pointer.moveTo(dayTile(page, tuesday));
  await expect(dayTile(page, tuesday)).toBeChecked();
  await pointer.moveTo(lane(page, 'Ben', 'PM'));
  await pointer.up();
  await onServer(shop, job).toMatchObject({
    techId: ben,
    date: tuesday,
    window: 'PM',
  });

  await drag(jobCard(page, 'Marisol Peña'), dayTile(page, wednesday));
  await onServer(shop, job).toMatchObject({
    techId: ben,
    date: wednesday,
    window: 'PM',
  });
});

test('with twelve technicians, a held job reaches the last by the edge and the first by the overview', async ({
  shop,
  open,
  isMobile,
}) => {
  const date = laterMonday(shop);
  const team = await hire(shop, twelve);
  const job = await shop.book({ date, techId: team[0] });
  const page = await open(shop.owner, `dispatch?date=${date}`);
  const overview = page.getByRole('region', { name: 'Day overview' });
  const last = lane(page, 'Lou', 'AM');

  const pointer = await pickUp(jobCard(page, 'Marisol Peña'));
  await expect(last).not.toBeInViewport();
  const { x, y, width } = await overview.boundingBox();
  await pointer.moveTo(
    isMobile ? { x: 100, y: y - 4 } : { x: x + width - 4, y: y - 200 },
  );
  await expect(last).toBeInViewport({ ratio: 0.99 });
  await pointer.moveTo(last);
  await expect(heldCard(page)).toContainText(/4 free\s*Lou · .*8–12/);
  await pointer.up();
  await onServer(shop, job).toMatchObject({ techId: team[11] });

  await drag(
    jobCard(page, 'Marisol Peña'),
    button(overview, /^Ana /).getByText('0/4').last(),
  );
  await onServer(shop, job).toMatchObject({ techId: team[0], window: 'PM' });
  await press(overview, /^Ana /);
  await expect(jobCard(page, 'Marisol Peña')).toBeInViewport();
});

test('a swipe over a card scrolls, Escape drops nothing, and a tap opens the job', async ({
  shop,
  open,
  isMobile,
}) => {
  const date = laterMonday(shop);
  const [techId] = await hire(shop, ['Ana'], { capacityAM: 20 });
  await bookMany(shop, 16, { date, techId });
  const page = await open(shop.owner, `dispatch?date=${date}`);
  const cards = jobCard(page, 'Marisol Peña');

  if (isMobile) {
    const finger = await pointerOn(page);
    const { x, y } = await middleOf(cards.nth(5));
    // Sent together, so that a busy machine cannot turn the swipe into a hold.
    await Promise.all([
      finger.down({ x, y }),
      finger.moveTo({ x, y: y - 500 }),
    ]);
    await expect(cards.first()).not.toBeInViewport();
    await expect(heldCard(page)).toBeHidden();
    await finger.up();
  } else {
    const mouse = await pickUp(cards.first());
    await mouse.moveTo(tray(page));
    await page.keyboard.press('Escape');
    await expect(heldCard(page)).toBeHidden();
    await mouse.up();
  }
  await expect(lane(page, 'Ana', 'AM')).toHaveAccessibleName(
    'Ana, AM: 16 of 20 booked',
  );
  await tap(cards.last());
  await expect(page).toHaveURL(/\/jobs\//);
});

test('a job is moved in 3 taps, and back by keyboard', async ({
  shop,
  open,
}) => {
  const date = laterMonday(shop);
  const [ana, ben] = await hire(shop, ['Ana', 'Ben']);
  const job = await shop.book({ date, techId: ana });
  const page = await open(shop.owner, `dispatch?date=${date}`);

  const taps = await countTaps(page);
  await press(page, 'Actions for Marisol Peña');
  await press(page, 'Move to…');
  await expect(dayTile(dialog(page), date)).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Ben, PM: 4 free');
  await onServer(shop, job).toMatchObject({ techId: ben, date, window: 'PM' });
  expect(await taps()).toBe(3);

  for (const target of [
    button(page, 'Actions for Marisol Peña'),
    button(page, 'Move to…'),
    page.getByRole('radio', { name: 'Ana, AM: 4 free' }),
  ]) {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 80 &&
      !(await target.evaluate(node => node === document.activeElement));
      tabs++
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await onServer(shop, job).toMatchObject({ techId: ana, window: 'AM' });
});

test(
  'a sick technician’s eight jobs are covered in 3 taps, and one Undo takes it all back',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const date = laterMonday(shop);
    const [ana, ben] = await hire(shop, ['Ana', 'Ben']);
    await bookMany(shop, 4, { date, techId: ana });
    await bookMany(shop, 4, { date, techId: ana, window: 'PM' });
    await shop.book({ date, techId: ben });
    const page = await open(shop.owner, `dispatch?date=${date}`);

    async function cover() {
      await press(page, 'Ana 8 jobs');
      await press(page, /^Off sick or away/);
      await press(page, /^Share among the team/);
      await expect(lane(page, 'Ana', 'AM')).toHaveAccessibleName(
        'Ana, AM: 0 of 0 booked, off',
      );
    }
    await cover();
    await press(page, 'Undo');
    await expect(lane(page, 'Ana', 'AM')).toHaveAccessibleName(
      'Ana, AM: 4 of 4 booked',
    );

    const taps = await countTaps(page);
    await cover();
    expect(await taps()).toBe(3);
    await expect(button(page, 'Ben 8 jobs')).toBeVisible();
    await expect(jobCard(tray(page), 'Marisol Peña')).toHaveCount(1);
    await expect(jobCard(tray(page), 'Marisol Peña')).not.toHaveAccessibleName(
      /Pending sync/,
    );
    expect((await shop.owner.rows()).all(DayOff)).toMatchObject([
      { userId: ana, date },
    ]);
  },
);

test(
  'a helper shows in their own lane, and planned time off asks for cover',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const date = laterMonday(shop);
    const [ana] = await hire(shop, ['Ana', 'Ben']);
    await shop.book({ date, techId: ana });
    const page = await open(shop.owner, `dispatch?date=${date}`);

    await press(page, 'Actions for Marisol Peña');
    await press(page, 'Helpers');
    await tap(page.getByRole('checkbox', { name: 'Ben' }));
    await press(page, 'Done');
    await expect(text(dialog(page), 'With Ben')).toBeVisible();
    await press(dialog(page), 'Close');
    await expect(button(lane(page, 'Ben', 'AM'), 'Helps Ana')).toBeVisible();

    await press(page, 'Ana 1 job');
    await press(page, /^Plan time off/);
    await fill(page, { 'Last day': addDays(date, -1) });
    await press(page, 'Save time off');
    await expect(
      text(page, 'The last day cannot be before the first.').first(),
    ).toBeVisible();
    await fill(page, { 'Last day': addDays(date, 1) });
    await choose(page, 'AM only');
    await press(page, 'Save time off');
    await expect(button(page, /^Remove Mon.* to Tue/)).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(
      jobCard(tray(page, 'Needs cover'), 'Marisol Peña'),
    ).toBeVisible();
    await expect(lane(page, 'Ana', 'PM')).toHaveAccessibleName(
      'Ana, PM: 0 of 4 booked',
    );
  },
);

test(
  'someone who may only see all jobs follows the board live, and can change nothing',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const date = laterMonday(shop);
    const [ana] = await hire(shop, ['Ana']);
    const { id } = await shop.book({ date, techId: ana });
    const page = await open(
      await shop.hire('office', { permissions: ['seeAllJobs'] }),
      `dispatch?date=${date}`,
    );
    await expect(text(page, 'View only')).toBeVisible();

    await shop.owner.save(editJob.with({ id, status: 'InProgress' }));
    await expect(jobCard(page, 'Marisol Peña')).toContainText('In progress');
    await expect(button(page, /^(Book|Ana)/)).toHaveCount(0);
    await press(page, 'Actions for Marisol Peña');
    await expect(button(page, 'Open job')).toBeVisible();
    await expect(button(page, /Move to|Helpers|Unassign/)).toHaveCount(0);
  },
);

test('the calendar counts each window and leads to the board, on days that only the server holds too', async ({
  shop,
  open,
}) => {
  const [soon, old] = [laterMonday(shop), addDays(laterMonday(shop), -364)];
  const [techId] = await hire(shop, ['Ana']);
  await bookMany(shop, 2, { date: soon, techId });
  await shop.book({ date: soon, window: 'PM' });
  await shop.book(
    { date: old, techId, status: 'Completed', noCharge: true },
    { name: 'Olga Past' },
  );
  const named = (date: string, facts: string) =>
    `${formatDate(date, 'dddd, MMMM D')}: ${facts}`;
  const page = await open(shop.owner, `dispatch?date=${soon}`);

  await press(page, 'Open the calendar');
  await expect(
    button(page, named(soon, '2 AM, 1 PM, 1 unassigned')),
  ).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Month');
  await expect(
    button(page, named(soon, '2 AM, 1 PM, 1 unassigned')),
  ).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Pick a date': old });
  await press(page, named(old, '1 AM, 0 PM'));
  await expect(jobCard(lane(page, 'Ana', 'AM'), 'Olga Past')).toBeVisible();

  await goOffline(page);
  await fill(page, { 'Pick a date': addDays(old, 1) });
  await expect(text(page, 'This day is not on this device')).toBeVisible();
});

test(
  'an empty board leads a new owner to lanes of their own, and from a lane to booking',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const page = await open(shop.owner, 'dispatch?date=2027-02-30');
    await expect(heading(page, 'Welcome to Northside Appliance')).toBeVisible();
    await press(page, /^I take jobs myself/);
    await press(page, 'Book Dana Whitlock, PM');
    await expect(page).toHaveURL(
      new RegExp(`techId=${shop.owner.id}.*window=PM`),
    );
  },
);
