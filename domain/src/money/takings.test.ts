import { Books, cash, refund } from '../../../test/support/books';
import { addDays } from '../dates';
import { isOnDevice } from '../sync';
import { receivablesOf, takingsByDay, takingsIn, takingsPeriodAround } from '.';

test('cash on Monday at 17:30 in Los Angeles is Monday’s, whenever it syncs', () => {
  const books = new Books({ timezone: 'America/Los_Angeles' });
  books.now = '2027-01-13T16:00:00.000Z';
  books.add(
    cash(books.invoice().id, 15_400, { at: '2027-01-12T01:30:00.000Z' }),
  );
  const week = takingsPeriodAround(books.today, 'week');
  expect(
    takingsByDay(takingsIn(books.rows, week), week).map(day => day.cents),
  ).toEqual([0, 15_400, 0, 0, 0, 0, 0]);
});

test('takings are split by method, and by who holds the cash and checks', () => {
  const books = new Books();
  const { id } = books.invoice();
  const inCash = books.add(cash(id, 5000), books.tech);
  const byCheck = books.add(cash(id, 6000, { method: 'check' }), books.tech);
  books.add(cash(id, 4400, { method: 'card' }), books.tech);
  books.add(refund(inCash, { amountCents: 1000 }));
  books.add(refund(byCheck, { amountCents: 500 }));

  const { net, methods, holders } = books.takings();
  expect(net.cents).toBe(13_900);
  expect(
    Object.fromEntries(methods.map(({ method, cents }) => [method, cents])),
  ).toMatchObject({ cash: 4000, check: 5500, card: 4400 });
  expect(holders).toMatchObject([
    { personId: books.tech.id, cash: { cents: 5000 }, checks: { cents: 6000 } },
    { personId: books.owner.id, cents: -1000 },
  ]);
});

test('what is owed is aged from its due date', () => {
  const books = new Books();
  for (const daysLate of [-5, 0, 1, 30, 31, 60, 61, 90, 91])
    books.edit(books.invoice().id, { dueOn: addDays(books.today, -daysLate) });
  expect(
    receivablesOf(books.rows, books.today).ages.map(age => age.invoices.length),
  ).toEqual([2, 2, 2, 2, 1]);
});

test('a month is whole, and a device answers only for a period that it holds entirely', () => {
  const february = takingsPeriodAround('2028-02-10', 'month');
  expect(february).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(
    ['2028-04-01', '2028-04-02'].map(today => isOnDevice(february, today)),
  ).toEqual([true, false]);
});
