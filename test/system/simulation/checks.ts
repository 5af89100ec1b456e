import {
  can,
  Customer,
  Document,
  isOnCrew,
  Job,
  LineItem,
  Part,
  Payment,
  rulebook,
  seesPrices,
  sortedBy,
  stockEffect,
  sumOf,
  totalsOf,
  wasTaken,
  type PartMovement,
  type Person,
  type Rows,
} from '@pilotlight/domain';

export const contentsOf = (rows: Rows) =>
  Object.fromEntries(
    rulebook.entities.map(entity => [
      entity.name,
      sortedBy(rows.all(entity), row => row.id),
    ]),
  );

function sightOf(held: Rows, person: Person, own: Job[]) {
  const ofOwnJobs = (field, value) =>
    value !== null && own.some(job => job[field] === value);
  const seesAll = can(person, 'seeAllJobs');
  const isOffice = can(person, 'seeAllInvoices');
  return [
    [
      Job,
      job =>
        seesAll ||
        ofOwnJobs('id', job.id) ||
        ofOwnJobs('applianceId', job.applianceId),
    ],
    [
      Customer,
      ({ id }) =>
        seesAll || ofOwnJobs('customerId', id) || ofOwnJobs('billToId', id),
    ],
    [
      Document,
      ({ jobId }) => isOffice || (seesPrices(person) && ofOwnJobs('id', jobId)),
    ],
    [LineItem, ({ documentId }) => held.find(Document, documentId)],
    [Payment, () => isOffice],
  ] as const;
}

/** Works out, from the owner's rows and without the server's help, what this person must hold and may hold. */
export function expectOnlyWhatTheyMaySee(
  held: Rows,
  person: Person,
  everything: Rows,
) {
  const own = everything.all(Job).filter(job => isOnCrew(job, person.id));
  // A settled job leaves its crew in time, though a later one on its appliance keeps it for the owner.
  const mayHaveLeft = job =>
    Job.settledOn(job) &&
    everything.where(Document, 'jobId', job.id).every(Document.settledOn) &&
    everything.where(Job, 'applianceId', job.applianceId).length > 1;
  const current = own.filter(job => !mayHaveLeft(job));

  for (const [entity, isVisible] of sightOf(held, person, own))
    expect(held.all(entity).filter(row => !isVisible(row))).toEqual([]);
  for (const [entity, isVisible] of sightOf(held, person, current)) {
    const isMissing = row => isVisible(row) && !held.find(entity, row.id);
    expect(everything.all(entity).filter(isMissing)).toEqual([]);
  }
}

export function expectSoundInvoices(rows: Rows) {
  for (const document of rows.all(Document)) {
    const payments = rows
      .where(Payment, 'documentId', document.id)
      .filter(wasTaken);
    expect(document).toMatchObject({
      paidCents: sumOf(
        payments,
        payment => payment.amountCents - payment.refundedCents,
      ),
      totalCents: totalsOf(
        rows.where(LineItem, 'documentId', document.id),
        document,
      ).totalCents,
    });
  }
}

export function expectSoundStock(rows: Rows, everyMovement: PartMovement[]) {
  for (const { id, onHand } of rows.all(Part)) {
    const movements = everyMovement.filter(({ partId }) => partId === id);
    expect(onHand).toBe(sumOf(movements, stockEffect));
  }
}
