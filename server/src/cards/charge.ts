import {
  Document,
  documentTitle,
  shopOf,
  type Change,
  type ChargeRequest,
} from '@pilotlight/domain';
import type { FirstCall } from './attempts';

export function chargeCall(
  change: Change,
  { id, documentId, amountCents, token }: ChargeRequest,
): FirstCall {
  const description = `${documentTitle(change.get(Document, documentId))}, ${shopOf(change).name}`;
  return cards => cards.charge({ id, amountCents, token, description });
}
