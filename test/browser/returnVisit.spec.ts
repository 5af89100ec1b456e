import { addDays, editJob } from '@pilotlight/domain';
import { stocked } from '../support/stock';
import { choose, dialog, expect, fill, press, test, text } from './support';

test(
  'a part asked for in words reaches the office, and then the return visit',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const { id } = await shop.book({ techId: tech.id });
    const phone = await open(tech, `jobs/${id}`);
    await press(phone, 'Start job');
    await press(phone, 'Needs parts');
    await fill(dialog(phone), { 'Parts to order': 'Ice maker DA97' });
    await press(dialog(phone), 'Wait for parts');

    const office = await open(shop.owner, 'parts');
    await press(office, /^Backorders 1 waiting/);
    await press(office, /^Ice maker DA97/);
    await expect(text(office, 'Book return visit')).toBeVisible();

    await shop.owner.save(editJob.with({ id, date: addDays(shop.today, 1) }));
    await expect(text(phone, 'Bring: Ice maker DA97')).toBeVisible();
    await press(phone, 'Back');
    await press(phone, 'Next day');
    await expect(
      phone.getByRole('group', { name: 'Stop 1: Marisol Peña' }),
    ).toContainText('Bring: Ice maker DA97');
  },
);

test(
  'a typed diagnosis reaches the office when a prepaid part goes on backorder',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const { id } = await shop.book({ techId: tech.id });
    await shop.owner.save(stocked(0));
    const phone = await open(tech, `jobs/${id}`);
    await press(phone, 'Start job');
    await fill(phone, { 'New note': 'Pump is seized' });
    await press(phone, 'New invoice');
    await press(phone, 'Add part');
    await press(dialog(phone), /^Drain pump/);
    await press(dialog(phone), 'Add to invoice');
    await press(phone, 'Take payment');
    await choose(phone, 'Cash');
    await press(phone, /^Record /);

    const office = await open(shop.owner, `jobs/${id}`);
    await expect(text(office, 'Pump is seized')).toBeVisible();
    await phone.reload();
    await expect(text(phone, 'Paid in full')).toBeVisible();
  },
);
