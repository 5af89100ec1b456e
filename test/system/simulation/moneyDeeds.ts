import * as domain from '@pilotlight/domain';
import {
  Document,
  Payment,
  PriceItem,
  Review,
  type Intent,
} from '@pilotlight/domain';
import type { Mind } from './deeds';

const cents = ({ chance }: Mind) => chance.integer({ min: 100, max: 9000 });

const corrections: ((mind: Mind) => Intent)[] = [
  mind =>
    domain.addPriceItem.with({
      id: mind.id(),
      name: mind.chance.word(),
      category: 'serviceCall',
      priceCents: cents(mind),
    }),
  mind =>
    domain.editPriceItem.with({
      id: mind.any(PriceItem).id,
      priceCents: cents(mind),
    }),
  ({ any, id }) => {
    const { id: priceItemId, priceCents } = any(PriceItem);
    return domain.addLine.with({
      id: id(),
      documentId: any(Document).id,
      priceItemId,
      unitCents: priceCents,
      recordedOffline: true,
    });
  },
  ({ any, chance }) =>
    domain.editDocument.with({
      id: any(Document).id,
      discount: chance.pickone([{ pct: 15 }, { cents: 500 }, null]),
    }),
  ({ any }) =>
    domain.editDocument.with({ id: any(Document).id, diagnosticCredit: true }),
  ({ any, id, chance }) =>
    domain.recordRefund.with({
      id: id(),
      paymentId: any(Payment).id,
      amountCents: chance.pickone([50, undefined]),
      lowerBill: chance.bool(),
    }),
  ({ any }) =>
    domain.applyPayment.with({
      id: any(Review, review => review.paymentId).paymentId,
      documentId: any(Document, domain.awaitsPayment).id,
    }),
  ({ any }) =>
    domain.resolveReview.with({ id: any(Review).id, resolved: true }),
];

export const moneyDeeds = corrections.map((deed): [number, typeof deed] => [
  1,
  deed,
]);
