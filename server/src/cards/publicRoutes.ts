import {
  amountAskedFor,
  awaitsPayment,
  beginLinkCharge,
  chargeRequest,
  derivedId,
  field,
  Refusal,
  type Markup,
} from '@pilotlight/domain';
import type { Response } from 'express';
import * as z from 'zod';
import { GatewayError, gatewaysOf } from '../gateways';
import { sendPage } from '../http/page';
import { networkOf } from '../http/rateLimits';
import { publicRoute } from '../http/route';
import {
  customerPage,
  linkParams,
  notice,
  openLink,
  type LinkView,
} from '../sending';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { resultOf, runAttempt } from './attempts';
import { chargeCall } from './charge';
import { cardPage, checkingPage } from './pages';

// A link must be of no use for trying out stolen cards.
const triesPerInvoice = { name: 'link-card', most: 10, perSeconds: 3600 };
const declinesPerNetwork = {
  name: 'link-declines',
  most: 30,
  perSeconds: 3600,
};
const formsPerInvoice = { name: 'link-card-form', most: 60, perSeconds: 3600 };

const unavailable =
  'We cannot take cards online at the moment. Please try again later, or contact us.';

/** A visitor cannot choose a payment's id, and so can neither take nor ask about anyone else's. */
const paymentIdOf = ({ path }: LinkView, attempt: string) =>
  derivedId(path, attempt);

const resultAddress = ({ path }: LinkView, attempt: string) =>
  `${path}/card?attempt=${attempt}`;

/** Shows a refusal on the invoice as it now stands, in words meant for a customer. */
async function sendRefusal(
  services: Services,
  token: string,
  response: Response,
  error: unknown,
) {
  if (!(error instanceof Refusal)) throw error;
  const isShopsTrouble =
    error instanceof GatewayError || error.code === 'not_connected';
  const news = notice('bad', isShopsTrouble ? unavailable : error.message);
  sendPage(
    response.status(error.status),
    customerPage(await openLink(services, token), news),
  );
}

async function entryPage(services: Services, view: LinkView, news?: Markup) {
  const { shop, document, isBeingPaid } = view;
  const { cards } = await gatewaysOf(services, shop.id);
  if (!cards || !awaitsPayment(document) || isBeingPaid)
    return customerPage(view, news);
  await services.rateLimits.spend(formsPerInvoice, shop.id + document.id);
  return cardPage(
    view,
    await cards.formAddress({ amountCents: amountAskedFor(document) }),
    news,
  );
}

export const showCardPage = publicRoute({
  method: 'get',
  path: '/pay/:token/card',
  summary:
    'The page on which a customer enters a card, and sees what came of it',
  kind: 'page',
  params: linkParams,
  query: z.object({ attempt: field.id.optional() }),
  async handle({ params: { token }, query: { attempt }, services, response }) {
    let view = await openLink(services, token);
    let news: Markup | undefined;
    try {
      if (attempt) {
        const result = await resultOf(services, {
          shopId: view.shop.id,
          id: paymentIdOf(view, attempt),
        });
        if (result.status === 'pending') {
          return sendPage(
            response.set('Refresh', '3'),
            checkingPage(view, resultAddress(view, attempt)),
          );
        }
        // Asking may itself have settled the payment.
        view = await openLink(services, token);
        if (result.status === 'succeeded') {
          return sendPage(
            response,
            customerPage(
              view,
              notice('good', 'Thank you. Your payment went through.'),
            ),
          );
        }
        news = notice('bad', `${result.reason} You were not charged.`);
      }
      sendPage(response, await entryPage(services, view, news));
    } catch (error) {
      await sendRefusal(services, token, response, error);
    }
  },
});

export const payFromLink = publicRoute({
  method: 'post',
  path: '/pay/:token/card',
  summary: 'Pay by card what a link asks for',
  kind: 'page',
  params: linkParams,
  body: z.object({
    attempt: field.id,
    edition: z.string(),
    amountCents: z.coerce.number().pipe(field.positiveCents),
    token: chargeRequest.shape.token,
  }),
  async handle({
    params,
    body: { attempt, edition, ...card },
    services,
    request,
    response,
  }) {
    const { rateLimits } = services;
    const view = await openLink(services, params.token);
    const { shop, document } = view;
    const charge = {
      ...card,
      id: paymentIdOf(view, attempt),
      documentId: document.id,
    };
    try {
      await rateLimits.check(declinesPerNetwork, networkOf(request));
      await rateLimits.spend(triesPerInvoice, shop.id + document.id);
      const { status } = await runAttempt(
        services,
        onBehalfOf(shop.id),
        charge.id,
        change =>
          beginLinkCharge(change, charge, edition)
            ? chargeCall(change, charge)
            : null,
      );
      if (status === 'failed')
        await rateLimits.spend(declinesPerNetwork, networkOf(request));
      response.redirect(303, resultAddress(view, attempt));
    } catch (error) {
      await sendRefusal(services, params.token, response, error);
    }
  },
});
