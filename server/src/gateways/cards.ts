import { randomUUID } from 'node:crypto';
import { field } from '@pilotlight/domain';
import * as z from 'zod';
import { GatewayError } from './errors';
import { isPermittedScheme } from './http';
import { ask, ping, type Gateway, type SignedEndpoint } from './signedJson';

/** `succeeded` and `declined` are final. After `unknown`, money may have moved: look it up. */
export type CardOutcome =
  | { status: 'succeeded'; ref: string }
  | { status: 'declined'; reason: string }
  | { status: 'unknown' };

/** `notSent` speaks of this request alone, and not of an earlier one with the same id. */
export type CardAttempt = CardOutcome | { status: 'notSent'; reason: string };

/** A charge or refund happens at most once for each `id`. */
export interface CardGateway extends Gateway {
  /** The processor's own card form, which posts a token to the page that holds it. */
  formAddress(form: { amountCents: number }): Promise<string>;
  charge(charge: {
    id: string;
    amountCents: number;
    token: string;
    description: string;
  }): Promise<CardAttempt>;
  refund(refund: {
    id: string;
    chargeRef: string;
    amountCents: number;
  }): Promise<CardAttempt>;
  /** An id that the processor has not seen is declined from then on, so a late request cannot charge. */
  lookUp(id: string): Promise<CardOutcome>;
}

const verdict = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded'), ref: field.name }),
  z.object({
    status: z.literal('declined'),
    reason: field.name.catch('The card was declined.'),
  }),
  z.object({ status: z.literal('pending') }),
]);

const currency = 'USD';

export function cardGateway(endpoint: SignedEndpoint): CardGateway {
  const form = z.object({
    url: z
      .string()
      .refine(url => isPermittedScheme(URL.parse(url), endpoint.allowPrivate)),
  });

  async function attempt(
    message: Parameters<typeof ask>[1],
  ): Promise<CardAttempt> {
    try {
      const answer = await ask(endpoint, message, verdict);
      return answer.status === 'pending' ? { status: 'unknown' } : answer;
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      return error.fate === 'unknown'
        ? { status: 'unknown' }
        : { status: 'notSent', reason: error.message };
    }
  }

  return {
    test: () => ping(endpoint),
    async formAddress({ amountCents }) {
      const { url } = await ask(
        endpoint,
        { type: 'card.form', id: randomUUID(), amountCents, currency },
        form,
      );
      return new URL(url).href;
    },
    charge: ({ id, amountCents, token, description }) =>
      attempt({
        type: 'card.charge',
        id,
        amountCents,
        currency,
        token,
        description,
      }),
    refund: ({ id, chargeRef, amountCents }) =>
      attempt({ type: 'card.refund', id, chargeRef, amountCents, currency }),
    async lookUp(id) {
      const outcome = await attempt({ type: 'card.lookup', id });
      return outcome.status === 'notSent' ? { status: 'unknown' } : outcome;
    },
  };
}
