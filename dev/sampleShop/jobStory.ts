import {
  addJobNote,
  addLine,
  editDocument,
  editJob,
  partsNeededNote,
  percentOf,
  recordPayment,
  startDocument,
  type Intent,
} from '@pilotlight/domain';
import { serviceCall, type Repair } from './trade';

export type Ending = 'paid' | 'unpaid' | 'needsParts' | 'uninvoiced';

/** What a technician records at one visit. */
export function visitStory(
  chance: Chance.Chance,
  jobId: string,
  repair: Repair,
  ending: Ending,
): Intent[] {
  const status = ending === 'needsParts' ? 'NeedsParts' : 'Completed';
  const text =
    ending === 'needsParts' ? partsNeededNote(repair.part) : repair.finding;
  const visit = [
    addJobNote.with({ id: chance.guid(), jobId, text }),
    editJob.with({ id: jobId, status }),
  ];
  if (ending === 'uninvoiced') return visit;

  const documentId = chance.guid();
  const paperwork = [
    startDocument.with({
      id: documentId,
      jobId,
      kind: ending === 'needsParts' ? 'estimate' : 'invoice',
    }),
    addLine.with({
      id: chance.guid(),
      documentId,
      category: 'serviceCall',
      description: serviceCall.name,
      unitCents: serviceCall.priceCents,
    }),
    addLine.with({
      id: chance.guid(),
      documentId,
      category: 'labor',
      description: repair.labor,
      unitCents: repair.laborCents,
    }),
    addLine.with({
      id: chance.guid(),
      documentId,
      category: 'part',
      description: repair.part,
      unitCents: repair.partCents,
    }),
  ];
  if (ending !== 'paid')
    return [
      ...visit,
      ...paperwork,
      editDocument.with({ id: documentId, status: 'Sent' }),
    ];

  const method = chance.weighted(['card', 'check', 'cash'] as const, [5, 2, 2]);
  const amountCents =
    serviceCall.priceCents +
    repair.laborCents +
    repair.partCents +
    percentOf(repair.partCents, 8);
  const checkNo =
    method === 'check' ? String(chance.integer({ min: 101, max: 4999 })) : null;
  return [
    ...visit,
    ...paperwork,
    recordPayment.with({
      id: chance.guid(),
      documentId,
      method,
      amountCents,
      checkNo,
    }),
  ];
}
