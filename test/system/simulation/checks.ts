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

const idsOf = rows => rows.map(row => row.id).sort();

/** Works out, from the owner's rows and without the server's help, what this person should hold. */
export function expectOnlyWhatTheyMaySee(
  held: Rows,
  person: Person,
  everything: Rows,
) {
  const own = everything.all(Job).filter(job => isOnCrew(job, person.id));
  const ofOwnJobs = (field, value) =>
    value !== null && own.some(job => job[field] === value);
  const seesAll = can(person, 'seeAllJobs');
  const isOffice = can(person, 'seeAllInvoices');
  const tests = [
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
  for (const [entity, isVisible] of tests) {
    expect({ [entity.name]: idsOf(held.all(entity)) }).toEqual({
      [entity.name]: idsOf(everything.all(entity).filter(isVisible)),
    });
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
