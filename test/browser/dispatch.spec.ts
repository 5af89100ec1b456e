import {
  addDays,
  DayOff,
  daysFrom,
  editJob,
  formatDate,
  formatDay,
} from '@pilotlight/domain';
import {
  button,
  choose,
  countTaps,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  heading,
  press,
  tap,
  test,
  text,
} from './support';
import { dayTile, jobCard, lane, laterMonday, tray } from './support/board';
import { bookMany, hire, onServer } from './support/team';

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
    const days = daysFrom(date, 2).map(day => formatDay(day, shop.today));
    await expect(button(page, `Remove ${days.join(' to ')}`)).toBeVisible();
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
