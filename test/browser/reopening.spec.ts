import { addDays, editJob } from '@pilotlight/domain';
import { newDocument, newJob } from '../support/shop';
import { choose, expect, goOffline, input, press, test, text } from './support';

test(
  'a shop too large to read at once reopens at any screen with no signal',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const jobs = Array.from({ length: 130 }, (_, n) =>
      newJob(
        { date: addDays(shop.today, -9), techId: shop.owner.id },
        { name: `Pat Number${n}` },
      ),
    );
    const invoices = jobs.map(job =>
      newDocument({ jobId: job.id, status: 'Open' }),
    );
    await shop.owner.save(
      ...[...jobs, ...invoices].flatMap(({ intents }) => intents),
    );
    await shop.owner.save(
      ...jobs.map(({ id }) => editJob.with({ id, status: 'Completed' })),
    );
    const page = await open(shop.owner);
    await goOffline(page);

    await page.goto('money');
    await expect(text(page, '$20,020.00').first()).toBeVisible();

    await page.goto(`book?customerId=${jobs[77].ids.customerId}`);
    await expect(text(page, 'Pat Number77').first()).toBeVisible();

    await page.goto('customers');
    await input(page, 'Search customers').pressSequentially('number129');
    await expect(input(page, 'Search customers')).toHaveValue('number129');
    await expect(text(page, /^Pat Number/)).toHaveText(['Pat Number129']);

    await page.goto(`invoices/${invoices[5].id}/pay`);
    await choose(page, 'Cash');
    await press(page, 'Record $154.00 in cash');
    await expect(text(page, 'Paid in full')).toBeVisible();

    await page.goto('money');
    await expect(text(page, '$19,866.00').first()).toBeVisible();
  },
);
