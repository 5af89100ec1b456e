import {
  addAddress,
  addAppliance,
  addCustomer,
  addDayOff,
  addDays,
  daysFrom,
  Document,
  editAppliance,
  editJob,
  instantAt,
  Job,
  Payment,
  sortedBy,
  startOfWeek,
  weekdayOf,
} from '@pilotlight/domain';
import { queued, succeeded } from '../test/support/account';
import { cash, refund } from '../test/support/books';
import { newJob } from '../test/support/shop';
import type { SampleShop } from './sampleShop';
import { visitStory } from './sampleShop/jobStory';
import { timezone } from './sampleShop/setUp';
import { repairs } from './sampleShop/trade';

const standingNotes = [
  'Side door. Friendly dog.',
  'Call 20 minutes ahead, they come from work.',
  'Gate code 4417. Park in a visitor space.',
  'Baby asleep after lunch, so knock and don’t ring.',
];

// prettier-ignore
const tenants = [
  { name: 'Marisol Peña', phone: '+12165550142', unit: '2B', daysAgo: 21 },
  { name: 'Tobias Okonkwo-Fitzgerald', phone: '+12165550157', unit: '11C', daysAgo: 7 },
];

/** What makes a week more than a list of repairs: a landlord, a recall, a deposit, a refund, time off and past payrolls. */
export async function addTheUnusual(shop: SampleShop) {
  await billALandlord(shop);
  await varyTheBoard(shop);
  await moveOddMoney(shop);
  await finalizePastPayrolls(shop);
}

async function billALandlord({ owner, techs, today, chance }: SampleShop) {
  const billToId = chance.guid();
  await owner.save(
    addCustomer.with({
      id: billToId,
      name: 'Olentangy River Property Management',
      phones: ['+12165550177'],
      email: 'payables@olentangy.example',
      notes: 'Repairs over $350 need Renee’s approval first. Pays by check.',
    }),
    addAddress.with({
      id: chance.guid(),
      customerId: billToId,
      line: '88 Weber Rd, Suite 210, Columbus, OH 43214',
    }),
  );
  for (const [index, { unit, daysAgo, ...tenant }] of tenants.entries()) {
    const date = addDays(today, -daysAgo);
    const repair = repairs[index];
    const job = newJob(
      {
        date,
        billToId,
        techId: techs[0].id,
        problem: repair.problem,
        window: 'PM',
      },
      {
        ...tenant,
        line: `418 Alder St, Apt ${unit}, Columbus, OH 43214`,
        lat: 40.0561,
        lng: -83.0212,
      },
    );
    await owner.save(
      ...[
        ...job.intents,
        editAppliance.with({
          id: job.ids.applianceId,
          serial: `C${chance.integer({ min: 81_000_000, max: 89_999_999 })}`,
        }),
        ...visitStory(chance, job.id, repair, 'unpaid'),
      ].map(intent => queued(intent, instantAt(date, '15:40', timezone))),
    );
  }
}

async function varyTheBoard({ office, techs, today, chance }: SampleShop) {
  const rows = await office.rows();
  const ahead = daysFrom(addDays(today, 1), 14).filter(
    day => weekdayOf(day) % 6 !== 0,
  );
  const done = sortedBy(
    rows.where(Job, 'status', 'Completed'),
    job => job.date,
  );
  const [failed, kitchen] = [done.at(-150), done.at(-200)];
  const dishwasher = {
    id: chance.guid(),
    customerId: kitchen.customerId,
    addressId: kitchen.addressId,
  };
  await office.save(
    ...rows
      .where(Job, 'status', 'Scheduled')
      .filter(() => chance.bool({ likelihood: 30 }))
      .map(({ id }) =>
        editJob.with({ id, notes: chance.pickone(standingNotes) }),
      ),
    ...newJob({
      customerId: failed.customerId,
      addressId: failed.addressId,
      applianceId: failed.applianceId,
      techId: failed.techId,
      date: ahead[0],
      problem: 'Doing the same thing again since the repair',
      isRecall: true,
      recallOfJobId: failed.id,
    }).intents,
    addAppliance.with({
      ...dishwasher,
      type: 'Dishwasher',
      brand: 'Bosch',
      model: 'SHE53C85N',
    }),
    ...newJob({
      customerId: kitchen.customerId,
      addressId: kitchen.addressId,
      applianceId: dishwasher.id,
      techId: techs[1].id,
      helperIds: [techs[5].id],
      date: ahead[0],
      window: 'PM',
      jobType: 'Installation',
      problem: 'Install the new one and haul the old one away',
    }).intents,
    ...ahead
      .slice(6, 9)
      .map(date =>
        addDayOff.with({ id: chance.guid(), userId: techs[3].id, date }),
      ),
  );
}

async function moveOddMoney({ owner, office }: SampleShop) {
  const rows = await owner.rows();
  const onOrder = rows
    .where(Job, 'status', 'NeedsParts')
    .flatMap(job => rows.where(Document, 'jobId', job.id))
    .filter(document => document.status === 'Open');
  await office.save(
    ...onOrder.map(({ id }) => cash(id, 10_000, { method: 'card' })),
  );
  const payment = sortedBy(rows.all(Payment), ({ at }) => at).at(-60);
  await owner.save(
    refund(payment.id, {
      amountCents: 2500,
      lowerBill: true,
      reason: 'We missed the arrival window',
    }),
  );
}

/** The weeks whose shifts are all approved. */
async function finalizePastPayrolls({ owner, today }: SampleShop) {
  for (const weeksAgo of [4, 3, 2]) {
    const from = addDays(startOfWeek(today, 0), -7 * weeksAgo);
    succeeded(
      await owner.post('/payroll/runs', { from, to: addDays(from, 6) }),
    );
  }
}
