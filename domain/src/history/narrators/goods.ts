import { Part } from '../../catalog';
import { Sale } from '../../counter';
import type { Rows } from '../../core';
import {
  goodsOf,
  movementLabels,
  PartCost,
  PartCostTotal,
  PartMovement,
} from '../../parts';
import { WarrantyClaim } from '../../warranty';
import { narrate, type Narrator } from '../narrator';
import { invoiceName } from './money';

const partName = (rows: Rows, id: string) =>
  `“${rows.find(Part, id)?.name ?? 'a part'}”`;

export const goodsNarrators: Narrator[] = [
  narrate(Part, {
    kind: 'parts',
    shortName: part => part.name,
    isDerived: ({ action, after }) =>
      action === 'changed' && ('onHand' in after || 'needsRecount' in after),
    untold: ['skuKey', 'pastPricesCents'],
    essentials: ['sku', 'priceCents'],
    labels: { sku: 'Part number' },
  }),
  narrate(PartCost, {
    kind: 'parts',
    name: ({ partId }, rows) => `a cost of ${partName(rows, partId)}`,
  }),
  narrate(PartCostTotal, { kind: 'parts', isDerived: () => true }),
  narrate(PartMovement, {
    kind: 'parts',
    name: (movement, rows) => goodsOf(rows, movement),
    deed: ({ row, name, rows }) =>
      row.kind === 'recount'
        ? `corrected the count of ${partName(rows, row.partId)} by ${row.qty}`
        : `${movementLabels[row.kind].toLowerCase()} ${name}`,
    // Whatever is billed is told as its invoice line.
    isDerived: ({ action, row }) =>
      action !== 'added' || row.documentId !== null,
    essentials: [],
  }),
  narrate(Sale, {
    kind: 'prices',
    name: ({ documentId }, rows) =>
      `a counter sale on ${invoiceName(rows, documentId)}`,
    essentials: ['fulfillment'],
  }),
  narrate(WarrantyClaim, {
    kind: 'payments',
    name: ({ documentId }, rows) =>
      `a warranty claim on ${invoiceName(rows, documentId)}`,
    isDerived: ({ action, after }) =>
      action === 'changed' &&
      !after.status &&
      ('claimedCents' in after || 'lineIds' in after),
    untold: ['lineIds', 'laborCents', 'submittedOn', 'paidOn', 'closedAt'],
    essentials: ['provider', 'claimNo', 'claimedCents'],
    labels: {
      claimNo: 'Claim number',
      denialAction: 'Unpaid amount',
      denialReason: 'Reason',
    },
  }),
];
