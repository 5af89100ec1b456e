import { PartCost, WarrantyClaim } from '@pilotlight/domain';
import { stocked } from '../support/stock';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  fill,
  press,
  tap,
  test,
  text,
} from './support';
import { figure } from './support/billing';

test(
  'the office lists a part, receives it, returns some and recounts',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const page = await open(await shop.hire('office'), 'parts');
    const complete = async (
      opener: string,
      values: Record<string, string>,
      submit: string,
    ) => {
      await press(page, opener);
      await fill(dialog(page), values);
      await press(dialog(page), submit);
      await expect(dialog(page)).toBeHidden();
    };

    await complete(
      'Add a part',
      {
        Name: 'Lid lock',
        'Part number': 'W11307244',
        'Selling price': '58.25',
        'In stock': '1',
        'Cost each': '10',
        'Reorder at': '2',
      },
      'Save part',
    );
    await complete(
      'Receive stock',
      { 'Quantity received': '3', 'Cost each': '20' },
      'Add to stock',
    );
    await expect(text(page, '$17.50')).toBeVisible();
    await complete(
      'Return to supplier',
      { 'Quantity returned': '1' },
      'Take out of stock',
    );
    await expect(text(page, '3 in stock')).toBeVisible();
    await complete('Recount', { 'On the shelf': '2' }, 'Save count');
    await expect(text(page, /^Reorder$/)).toBeVisible();
    await complete('Edit part', { 'Selling price': '60' }, 'Save part');
    await expect(text(page, '$60.00')).toBeVisible();
    await expectAccessible(page);
  },
);

test(
  'a technician covers a part, and the office collects on the claim',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const { id } = await shop.bill(
      { jobId: (await shop.book({ techId: tech.id })).id },
      [{ category: 'labor', unitCents: 10_000 }],
    );
    await shop.owner.save(stocked(2, { lastCostCents: 2150 }));
    const phone = await open(tech, `invoices/${id}`);
    await press(phone, 'Add part');
    await press(dialog(phone), /^Drain pump/);
    await press(dialog(phone), 'Add to invoice');
    await expect(figure(phone, 'Total: $154.00')).toBeVisible();
    await press(phone, /^Drain pump/);
    await tap(dialog(phone).getByRole('switch', { name: /^Under warranty/ }));
    await press(dialog(phone), 'Save line');
    await expect(figure(phone, 'Total: $100.00')).toBeVisible();
    await expect(button(phone, 'New claim')).toBeHidden();

    const office = await open(shop.owner, 'claims');
    await press(office, /^No provider yet/);
    await press(office, 'Mark as submitted');
    await fill(dialog(office), { Provider: 'Hearthguard' });
    await press(dialog(office), 'Save as submitted');
    await press(office, 'Record payment');
    await fill(dialog(office), { 'Amount paid': '40' });
    await choose(dialog(office), 'Write it off');
    await press(dialog(office), 'Save payment');
    await expect(figure(office, 'Written off: $14.00')).toBeVisible();

    await expect
      .poll(
        async () =>
          (
            await shop.owner.get(
              `/money/takings?from=${shop.today}&to=${shop.today}`,
            )
          ).body.takings,
      )
      .toMatchObject([{ method: 'warranty', cents: 4000 }]);
    const held = await tech.rows();
    expect([...held.all(WarrantyClaim), ...held.all(PartCost)]).toEqual([]);
  },
);
