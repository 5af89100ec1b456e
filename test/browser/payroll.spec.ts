import { readFile } from 'node:fs/promises';
import { addDays, startOfWeek, TimeEntry } from '@pilotlight/domain';
import { queued } from '../support/account';
import { cash } from '../support/books';
import { commissionRule, inChicago, shiftsFrom } from '../support/shifts';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  press,
  test,
  text,
} from './support';
import { figure } from './support/billing';

test(
  'A technician clocks in, takes a break and clocks out with no signal',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const page = await open(tech, 'time-clock');
    await expect(text(page, 'No shifts yet')).toBeVisible();
    await goOffline(page);
    await press(page, 'Clock in');
    await press(page, 'Start break');
    await expect(button(page, 'End break')).toBeVisible();

    await page.reload();
    await expect(text(page, 'Pending sync')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'End break');
    await press(page, 'Clock out');
    await expect(text(page, 'Not yet approved')).toBeVisible();

    await goOnline(page);
    await expect(text(page, 'Pending sync')).toBeHidden();
    expect((await shop.owner.rows()).all(TimeEntry)).toMatchObject([
      {
        userId: tech.id,
        clockOut: expect.any(String),
        breakStartedAt: null,
        approved: false,
      },
    ]);
  },
);

test(
  'An owner sets commission, corrects and approves time, and finalizes',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech', { earnsCommission: true });
    const monday = addDays(startOfWeek(shop.today), -6);
    const invoice = await shop.bill({
      jobId: (await shop.book({ techId: tech.id, date: monday })).id,
    });
    await shop.owner.save(
      queued(cash(invoice.id, 15_400), inChicago(monday, '12:00')),
    );
    await tech.save(...shiftsFrom(monday, [11, 10, 10, 10]));

    const page = await open(shop.owner, 'payroll');
    await press(page, 'Previous pay period');
    await press(page, /Terry Vance.*No pay set/);
    await press(page, 'Change pay');
    await fill(page, { 'Hourly rate': '20' });
    await press(page, 'Save');
    await expect(text(page, '40 h × $20.00')).toBeVisible();
    await press(dialog(page), 'Close');

    await press(page, 'Pay rules');
    await press(page, /^Repair/);
    await fill(page, { 'Percent of paid labor': '30' });
    await press(page, 'Save');
    await expect(button(page, /^Repair.*30%/)).toBeVisible();
    await press(page, 'Back');
    await expect(
      page.getByRole('group', { name: 'Commission: $30.00' }),
    ).toBeVisible();
    await expect(button(page, 'Finalize')).toBeDisabled();
    await expectAccessible(page);

    await press(page, 'Open timesheets');
    await press(page, /7:00 AM – 6:00 PM/);
    await fill(page, { 'Unpaid break, in minutes': '60' });
    await press(page, 'Save');
    await press(page, 'New shift');
    await press(page, /^Person/);
    await press(page, 'Terry Vance');
    await fill(page, {
      Day: addDays(monday, 4),
      'Clocked in': '20:00',
      'Clocked out': '06:00',
    });
    await press(page, 'Save');
    await expect(text(page, '50 h in 5 shifts')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Approve 5 shifts');
    await expect(text(page, '5 shifts approved')).toBeVisible();

    await press(page, 'Back');
    await press(page, 'Finalize');
    await press(page, 'Finalize payroll');
    await expect(text(page, 'This run is final')).toBeVisible();
    const download = page.waitForEvent('download');
    await press(page, 'Download CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'Final,40,10,800.00,300.00,30.00,3.00,0.00,1133.00',
    );
  },
);

test(
  'A salary is paid from its first day, and a raise from its own',
  { tag: '@phone' },
  async ({ shop, open }) => {
    await shop.hire('tech');
    const lastWeek = (weekday: number) =>
      addDays(startOfWeek(shop.today), weekday - 7);
    const page = await open(shop.owner, 'payroll');
    await press(page, 'Previous pay period');
    await expect(text(page, 'Nobody has any pay')).toBeVisible();
    await expect(button(page, 'Finalize')).toBeDisabled();

    async function savePay(values: Record<string, string>, ...sums: string[]) {
      await press(page, 'Change pay');
      await choose(page, 'Salary');
      await fill(page, values);
      await press(page, 'Save');
      await expect(text(dialog(page), /weekdays? at/)).toHaveText(sums);
    }
    await press(page, /Terry Vance/);
    await savePay(
      { 'Yearly salary': '52000', 'Starts on': lastWeek(2) },
      '4 weekdays at $52,000.00 a year',
    );
    await savePay(
      { 'Starts on': lastWeek(3) },
      '3 weekdays at $52,000.00 a year',
    );
    await savePay(
      { 'Yearly salary': '65000', 'Starts on': lastWeek(5) },
      '2 weekdays at $52,000.00 a year',
      '1 weekday at $65,000.00 a year',
    );
    await expect(dialog(page)).toContainText('$650.00');
  },
);

test('An open payroll follows the shifts and money that other devices send', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech', {
    hourlyRateCents: 2000,
    earnsCommission: true,
  });
  const monday = addDays(startOfWeek(shop.today), -6);
  const invoice = await shop.bill({
    jobId: (await shop.book({ techId: tech.id, date: monday })).id,
  });
  await shop.owner.save(commissionRule(30));
  const page = await open(shop.owner, `payroll?from=${monday}&to=${monday}`);
  await expect(figure(page, 'Gross pay: $0.00')).toBeVisible();

  await tech.save(...shiftsFrom(monday, [8]));
  await expect(figure(page, 'Gross pay: $160.00')).toBeVisible();
  await tech.save(queued(cash(invoice.id, 15_400), inChicago(monday, '12:00')));
  await expect(figure(page, 'Gross pay: $190.00')).toBeVisible();
});
