import {
  addDays,
  deleteShift,
  editJob,
  editLine,
  editShift,
  editWage,
  PayrollRun,
  startOfWeek,
  TimeEntry,
} from '@pilotlight/domain';
import { queued, succeeded } from '../../../test/support/account';
import { cash, refund } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import {
  commissionRule,
  inChicago,
  overtimeRule,
  shift,
  shiftsFrom,
} from '../../../test/support/shifts';
import { newDocument, signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();

/** A technician on $20 an hour and 30%. Day 0 is a Sunday long enough ago to have left the devices. */
async function openShop() {
  const shop = await signUpShop(server);
  const { owner } = shop;
  const tech = await shop.hire('tech', {
    hourlyRateCents: 2000,
    earnsCommission: true,
  });
  await owner.save(commissionRule(30));
  const day = (offset: number) =>
    addDays(startOfWeek(shop.today), offset - 140);
  const week = (index: number) => ({
    from: day(7 * index),
    to: day(7 * index + 6),
  });
  const on = (offset: number, intent) =>
    queued(intent, inChicago(day(offset), '12:00'));
  const withLine = reply => ({
    ...succeeded(reply),
    line: reply.body.lines.find(line => line.userId === tech.id),
  });
  return {
    shop,
    owner,
    tech,
    day,
    week,
    on,
    approved: { userId: tech.id, approved: true },
    preview: async period =>
      withLine(
        await owner.get(`/payroll/preview?${new URLSearchParams(period)}`),
      ),
    finalize: async period =>
      withLine(await owner.post('/payroll/runs', period)),
    async billOn(offset: number) {
      const job = await shop.book({ techId: tech.id, date: day(offset) });
      const invoice = newDocument({ jobId: job.id });
      await owner.save(...invoice.intents.map(intent => on(offset, intent)));
      return { ...invoice, jobId: job.id };
    },
  };
}

const lateCents = ({ line }) =>
  line.earnings
    .filter(earning => earning.late)
    .map(({ kind, cents }) => [kind, cents]);

it('previews unapproved time, and finalizes only what is closed, approved, seen and not yet paid', async () => {
  const { owner, tech, day, week, preview, finalize } = await openShop();
  const shifts = shiftsFrom(day(1), [9, 9, 9, 9, 9]);
  const running = shift(day(6), 0, { clockOut: null });
  await tech.save(...shifts, running);
  expect(await preview(week(0))).toMatchObject({
    status: 'Draft',
    line: {
      regularHours: 40,
      overtimeHours: 5,
      commissionCents: 0,
      grossCents: 95_000,
    },
    blockers: [
      { reason: 'openShifts' },
      { message: '5 shifts not yet approved: Terry Vance.' },
    ],
  });
  await expect(finalize(week(0))).rejects.toThrow(/409.*still on the clock/);

  await owner.save(
    deleteShift.with({ id: running.payload.id }),
    ...shifts.map(({ payload }) =>
      editShift.with({ id: payload.id, approved: true }),
    ),
  );
  await expect(finalize({ ...week(0), grossCents: 90_000 })).rejects.toThrow(
    'figures have changed',
  );
  await expect(finalize(week(30))).rejects.toThrow('not begun');
  await expect(finalize({ from: day(0), to: day(62) })).rejects.toThrow(
    'at most 62 days',
  );
  const both = await Promise.all(
    [0, 1].map(() =>
      owner.post('/payroll/runs', { ...week(0), grossCents: 95_000 }),
    ),
  );
  expect(both.map(reply => reply.status).sort()).toEqual([200, 409]);

  const overlapping = { from: day(5), to: day(11) };
  expect(await preview(overlapping)).toMatchObject({
    line: { grossCents: 0 },
    blockers: [{ reason: 'overlap', ...week(0) }],
  });
  await expect(finalize(overlapping)).rejects.toThrow(/409.*overlap/);
});

it('never changes a final run, and pays a late shift once, at the rate and rule of its own days', async () => {
  const { owner, tech, day, week, approved, preview, finalize } =
    await openShop();
  await owner.save(...shiftsFrom(day(1), [9, 9, 9, 9], approved));
  const final = await finalize(week(0));
  await owner.save(
    editWage.with({ id: tech.id, hourlyRateCents: 3000 }),
    overtimeRule({ weeklyHours: 30, multiplier: 2 }),
  );
  expect((await preview(week(1))).line.earnings).toEqual([]);

  const late = shift(day(5), 9);
  await tech.save(late);
  await owner.save(shift(day(8), 8, approved));
  await expect(finalize(week(1))).rejects.toThrow('1 shift not yet approved');
  await owner.save(editShift.with({ id: late.payload.id, approved: true }));
  expect((await finalize(week(1))).line).toMatchObject({
    regularHours: 8,
    backPayCents: 23_000,
    grossCents: 47_000,
  });
  expect((await preview(week(2))).line.earnings).toEqual([]);

  await owner.save(deleteShift.with({ id: late.payload.id }));
  expect(lateCents(await preview(week(2)))).toEqual([['backPay', -23_000]]);

  const [{ id }] = (await owner.rows()).all(PayrollRun);
  const tampering = await owner.send(
    ...(['update', 'delete'] as const).map(op => ({
      entity: 'payrollRun',
      op,
      payload: { id, status: 'Draft' },
    })),
  );
  expect(tampering.map(result => result.status)).toEqual([400, 409]);
  expect(await preview(week(0))).toEqual(final);
});

it('puts a late payment and a later refund on the next run, at the old rate', async () => {
  const { owner, day, week, on, approved, billOn, preview, finalize } =
    await openShop();
  const [first, second] = [await billOn(1), await billOn(2)];
  const payment = cash(first.id, 15_400);
  await owner.save(
    on(1, payment),
    ...shiftsFrom(day(1), [10, 10, 10, 10, 10], approved),
  );
  expect((await finalize(week(0))).line).toMatchObject({
    commissionCents: 3000,
    commissionOvertimeCents: 300,
  });

  await owner.save(commissionRule(50), on(2, cash(second.id, 15_400)));
  expect(lateCents(await finalize(week(1)))).toEqual([
    ['commission', 3000],
    ['commissionOvertime', 300],
  ]);
  expect((await preview(week(2))).line.earnings).toEqual([]);

  await owner.save(on(15, refund(payment.payload.id)));
  expect((await finalize(week(2))).line).toMatchObject({
    commissionCents: -3000,
    commissionOvertimeCents: -300,
  });
  expect((await preview(week(3))).line.earnings).toEqual([]);
});

it('takes back exactly what was paid, when a job was paid for at two rates', async () => {
  const { owner, week, on, billOn, finalize } = await openShop();
  const { id } = await billOn(1);
  const [deposit, rest] = [cash(id, 7700), cash(id, 7700)];
  const weeks = [
    [on(1, deposit)],
    [commissionRule(50), on(8, rest)],
    [
      commissionRule(10),
      on(15, refund(rest.payload.id)),
      on(15, refund(deposit.payload.id, { amountCents: 3850 })),
    ],
    [on(22, refund(deposit.payload.id))],
  ];
  const paid = [];
  for (const [index, intents] of weeks.entries()) {
    await owner.save(...intents);
    paid.push((await finalize(week(index))).line.commissionCents);
  }
  expect(paid).toEqual([1500, 2500, -3250, -750]);
});

it('corrects commission when a paid job’s crew or lines are corrected', async () => {
  const { shop, owner, week, on, billOn, preview, finalize } = await openShop();
  const other = await shop.hire('tech', {
    name: 'Casey Bloom',
    earnsCommission: true,
  });
  const [first, second] = [await billOn(1), await billOn(2)];
  await owner.save(on(1, cash(first.id, 15_400)), on(2, cash(second.id, 7700)));
  await finalize(week(0));

  await owner.save(editLine.with({ id: second.lineIds[0], category: 'trip' }));
  expect(lateCents(await preview(week(1)))).toEqual([['commission', -1500]]);
  await owner.save(editJob.with({ id: first.jobId, techId: other.id }));
  const { line, lines } = await preview(week(1));
  expect(line.commissionCents).toBe(-4500);
  expect(lines.find(({ userId }) => userId === other.id).commissionCents).toBe(
    3000,
  );
});

it('pays the same for a week that two runs share as one run would', async () => {
  const { owner, day, on, approved, billOn, finalize } = await openShop();
  await owner.save(
    on(1, cash((await billOn(1)).id, 15_400)),
    ...shiftsFrom(day(1), [10, 10, 10], approved),
  );
  expect((await finalize({ from: day(0), to: day(3) })).line.grossCents).toBe(
    63_000,
  );
  await owner.save(...shiftsFrom(day(4), [10, 10], approved));
  expect((await finalize({ from: day(4), to: day(10) })).line).toMatchObject({
    regularHours: 10,
    overtimeHours: 10,
    commissionOvertimeCents: 300,
    grossCents: 50_300,
  });
});

it('gives payroll, its CSV and others’ time only to those who run payroll', async () => {
  const { shop, owner, tech, day, week, on, approved, billOn } =
    await openShop();
  const clerk = await shop.hire('office', {
    name: '=1+1',
    permissions: ['runPayroll'],
  });
  const office = await shop.hire('office');
  await owner.save(
    on(1, shift(day(1), 8, approved)),
    on(1, cash((await billOn(1)).id, 15_400)),
  );
  await tech.save(shift(shop.today, 1));
  const query = new URLSearchParams(week(0));

  for (const path of ['/payroll/preview', '/payroll/csv', '/time/entries']) {
    for (const person of [tech, office])
      expect((await person.get(`${path}?${query}`)).status).toBe(403);
    expect(
      (await clerk.get(`${path}?from=${day(0)}&to=${day(366)}`)).status,
    ).toBe(400);
  }
  const held = await Promise.all(
    [tech, office, clerk].map(async person =>
      (await person.rows()).count(TimeEntry),
    ),
  );
  expect(held).toEqual([1, 0, 1]);
  expect(
    (await clerk.get(`/time/entries?${query}`)).body.records.timeEntry,
  ).toMatchObject([{ day: day(1) }]);

  const { text } = await clerk.get(`/payroll/csv?${query}`);
  expect(text).toContain(
    `Terry Vance,${day(0)},${day(6)},Draft,8,0,160.00,0.00,30.00,0.00,0.00,190.00`,
  );
  expect(text).toContain(`"'=1+1"`);
});
