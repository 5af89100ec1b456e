import { addDays } from '@pilotlight/domain';
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  heading,
  press,
  tap,
  test,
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
import { bookMany, hire, onServer } from './support/team';

const twelve = 'Ana Ben Cal Dee Eli Fay Gus Hal Ida Jon Kit Lou'.split(' ');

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
