import { addDays, OvertimeRule, startOfWeek } from '@pilotlight/domain';
import { shiftsFrom } from '../../support/shifts';
import { dialog, expect, fill, press, test, text } from '../support';

test('10. With overtime after 40 hours at 1.5×, 45 hours show as 40 regular and 5 overtime', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech', { hourlyRateCents: 2000 });
  const page = await open(shop.owner, 'payroll');
  await press(page, 'Pay rules');
  await press(page, 'Edit overtime and pay periods');
  await fill(page, {
    'Weekly limit, in hours': '40',
    'Overtime multiplier': '1.5',
  });
  await press(page, 'Save');
  await expect
    .poll(async () => (await shop.owner.rows()).all(OvertimeRule))
    .toMatchObject([{ weeklyHours: 40, multiplier: 1.5 }]);

  await tech.save(
    ...shiftsFrom(addDays(startOfWeek(shop.today), -6), [9, 9, 9, 9, 9]),
  );
  await press(page, 'Back');
  await press(page, 'Previous pay period');
  await press(page, /Terry Vance.*40 h regular 5 h overtime.*\$950\.00/);
  await expect(text(dialog(page), '40 h × $20.00')).toBeVisible();
  await expect(text(dialog(page), '5 h × $20.00 × 1.5')).toBeVisible();
});
