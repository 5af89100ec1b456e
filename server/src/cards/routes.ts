import {
  beginCardRefund,
  beginCharge,
  chargeRequest,
  chargeTerms,
  closeIfUnseen,
  Payment,
  Refund,
  refundInput,
} from '@pilotlight/domain';
import { gatewaysOf, notConnected } from '../gateways';
import { route } from '../http/route';
import { resultOf, runAttempt } from './attempts';
import { chargeCall } from './charge';

export const cardForm = route({
  method: 'post',
  path: '/payments/card/form',
  summary:
    'The address of the card processor’s form, which gives a token for a card',
  access: 'takePayments',
  body: chargeTerms.pick({ amountCents: true }),
  async handle({ caller, body, services }) {
    const { cards } = await gatewaysOf(services, caller.shopId);
    if (!cards) throw notConnected('cardProcessor');
    return { url: await cards.formAddress(body) };
  },
});

export const chargeCard = route({
  method: 'post',
  path: '/payments/card',
  summary: 'Charge a card, once for each id',
  access: 'takePayments',
  body: chargeRequest,
  handle: ({ caller, body, services }) =>
    runAttempt(services, caller, body.id, change =>
      beginCharge(change, body) ? chargeCall(change, body) : null,
    ),
});

export const checkCharge = route({
  method: 'post',
  path: '/payments/card/check',
  summary:
    'Ask what became of your own charge. One that has not arrived can then never be made',
  access: 'takePayments',
  body: chargeTerms,
  async handle({ caller, body, services }) {
    await services.writer.change(caller, change => closeIfUnseen(change, body));
    return resultOf(services, { shopId: caller.shopId, id: body.id });
  },
});

export const refundCard = route({
  method: 'post',
  path: '/refunds/card',
  summary: 'Refund a payment through the card processor, once for each id',
  access: 'refund',
  body: refundInput,
  handle: ({ caller, body, services }) =>
    runAttempt(services, caller, body.id, change => {
      const chargeRef =
        beginCardRefund(change, body) &&
        change.get(Payment, body.paymentId).processorRef;
      const { id, amountCents } = change.get(Refund, body.id);
      return chargeRef
        ? cards => cards.refund({ id, chargeRef, amountCents })
        : null;
    }),
});
