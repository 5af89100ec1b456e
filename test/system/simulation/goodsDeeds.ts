import * as domain from '@pilotlight/domain';
import {
  Address,
  Document,
  Job,
  LineItem,
  Part,
  PartCost,
  WarrantyClaim,
  type Intent,
} from '@pilotlight/domain';
import type { Mind } from './deeds';

const priceCents = 4500;
const few = ({ chance }: Mind, min = 1) => chance.integer({ min, max: 3 });

const partLine = (mind: Mind, documentId: string) =>
  domain.addLine.with({
    id: mind.id(),
    documentId,
    partId: mind.any(Part).id,
    category: 'part',
    qty: few(mind),
    unitCents: priceCents,
  });

export const goodsDeeds: [number, (mind: Mind) => Intent | Intent[]][] = [
  [
    4,
    mind =>
      domain.addPart.with({
        id: mind.id(),
        sku: mind.chance.word(),
        name: mind.chance.word(),
        onHand: few(mind, 0),
        priceCents,
        lastCostCents: 2100,
      }),
  ],
  [
    1,
    mind =>
      domain.editPart.with({
        id: mind.any(Part).id,
        priceCents: few(mind) * 1500,
      }),
  ],
  [
    1,
    mind =>
      domain.correctPartCost.with({
        id: mind.any(PartCost).id,
        costCents: few(mind) * 700,
      }),
  ],
  [
    4,
    mind =>
      domain.moveStock.with({
        id: mind.id(),
        kind: 'use',
        partId: mind.any(Part).id,
        jobId: mind.any(Job).id,
        qty: few(mind),
      }),
  ],
  [
    2,
    mind =>
      domain.moveStock.with({
        id: mind.id(),
        kind: mind.chance.pickone(['receive', 'return', 'recount'] as const),
        partId: mind.any(Part).id,
        qty: few(mind),
        costCents: 1900,
      }),
  ],
  [1, mind => partLine(mind, mind.any(Document).id)],
  [
    1,
    mind =>
      domain.editLine.with({
        id: mind.any(LineItem, line => line.partId).id,
        qty: few(mind),
      }),
  ],
  [
    3,
    mind => {
      const documentId = mind.id();
      const { id: addressId, customerId } = mind.any(Address);
      const fulfillment = mind.chance.pickone(['pickup', 'delivery'] as const);
      return [
        domain.recordSale.with({
          id: mind.id(),
          documentId,
          customerId,
          addressId,
          fulfillment,
        }),
        partLine(mind, documentId),
      ];
    },
  ],
  [
    2,
    ({ any, chance }) =>
      domain.editLine.with({
        id: any(LineItem).id,
        covered: chance.bool({ likelihood: 75 }),
      }),
  ],
  [
    1,
    ({ any, id }) => {
      const line = any(LineItem);
      return domain.startClaim.with({
        id: id(),
        documentId: line.documentId,
        lineIds: [line.id],
        provider: 'Hearthguard',
      });
    },
  ],
  [
    3,
    ({ any, chance }) => {
      const denialAction = chance.pickone([
        'billCustomer',
        'writeOff',
      ] as const);
      return domain.editClaim.with({
        id: any(WarrantyClaim).id,
        provider: 'Hearthguard',
        ...chance.pickone<object>([
          { status: 'Submitted' },
          { status: 'Draft' },
          { status: 'Denied', denialAction },
          { status: 'Paid', paidCents: 90, denialAction },
        ]),
      });
    },
  ],
  [1, ({ any }) => domain.deleteClaim.with({ id: any(WarrantyClaim).id })],
];
