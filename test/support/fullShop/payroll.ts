import { addDays } from '@pilotlight/domain';
import type { FullShop } from '.';
import { succeeded } from '../account';
import { commissionRule, overtimeRule, shift } from '../shifts';

export async function fillPayroll({
  shop,
  owner,
  tech,
  colleague,
  plants,
}: FullShop) {
  const day = addDays(shop.today, -20);
  await owner.save(
    overtimeRule(),
    commissionRule(plants.note('a commission rate', 'runPayroll', 31.4159)),
    ...[tech, colleague].map(({ id }) =>
      shift(day, 7, { userId: id, approved: true }),
    ),
  );
  const { lines } = succeeded(
    await owner.post('/payroll/runs', { from: day, to: day }),
  );
  for (const { grossCents } of lines) {
    if (grossCents > 0) plants.note('gross pay', 'runPayroll', grossCents);
  }
  // Too late for the final run.
  await colleague.save(shift(addDays(day, -1), 1));
  for (const person of [tech, colleague])
    await person.save(shift(addDays(shop.today, -1), 8));
}
