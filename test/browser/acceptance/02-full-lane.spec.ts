import { palette } from '@pilotlight/domain';
import { dialog, expect, press, test } from '../support';
import { drag, jobCard, lane, laterMonday, tray } from '../support/board';

const rgb = (hex: string) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

test('2. a third job dragged onto a lane for two asks first, then marks the lane red', async ({
  shop,
  open,
}) => {
  const date = laterMonday(shop);
  const terry = await shop.hire('tech', { capacityAM: 2 });
  await shop.book({ date, techId: terry.user.id }, { name: 'Ada Brook' });
  await shop.book({ date, techId: terry.user.id }, { name: 'Ben Cole' });
  await shop.book({ date }, { name: 'Cora Diaz' });

  const page = await open(shop.owner, `dispatch?date=${date}`);
  const morning = lane(page, 'Terry Vance', 'AM');
  await drag(jobCard(tray(page), 'Cora Diaz'), morning);
  await expect(dialog(page)).toContainText(
    'Terry Vance has room for 2, and would have 3 jobs.',
  );
  await press(dialog(page), 'Cancel');
  await expect(morning).toHaveAccessibleName('Terry Vance, AM: 2 of 2 booked');
  await expect(morning).not.toHaveCSS(
    'background-color',
    rgb(palette.danger.tint),
  );

  await drag(jobCard(tray(page), 'Cora Diaz'), morning);
  await press(dialog(page), 'Overbook');
  await expect(jobCard(morning, 'Cora Diaz')).toBeVisible();
  await expect(morning).toHaveAccessibleName(
    'Terry Vance, AM: 3 of 2 booked, over capacity',
  );
  await expect(morning).toHaveCSS('background-color', rgb(palette.danger.tint));
});
