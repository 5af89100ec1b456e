import { randomUUID } from 'node:crypto';
import { addDays, addJobNote, editJob } from '@pilotlight/domain';
import { expect, expectAccessible, press, test, text } from '../support';

test('8. a job for an appliance with one earlier visit shows that visit’s notes', async ({
  shop,
  open,
}) => {
  const rosa = await shop.hire('tech', { name: 'Rosa Klein' });
  const terry = await shop.hire('tech');
  const earlier = await shop.book({
    techId: rosa.id,
    date: addDays(shop.today, -200),
    notes: 'Shut-off valve is behind the dryer',
  });
  await rosa.save(
    addJobNote.with({
      id: randomUUID(),
      jobId: earlier.id,
      text: 'Found a sock in the drain pump',
    }),
    editJob.with({ id: earlier.id, status: 'Completed' }),
  );
  await shop.bill({ jobId: earlier.id });
  await shop.book({ ...earlier.ids, techId: terry.id, problem: 'Leaks' });

  const page = await open(terry);
  await press(page, /Marisol Peña.*Leaks/);

  const past = page.getByRole('region', { name: 'Past visits' });
  await expect(text(past, 'Shut-off valve is behind the dryer')).toBeVisible();
  await expect(text(past, 'Found a sock in the drain pump')).toBeVisible();
  await expect(past).toContainText('Rosa Klein');
  await expect(text(page, '$')).toHaveCount(0);
  await expectAccessible(page);
});
