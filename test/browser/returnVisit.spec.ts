import { addDays, editJob } from '@pilotlight/domain';
import { dialog, expect, fill, press, test, text } from './support';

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
