import {
  chargeTerms,
  formatMoney,
  Refusal,
  type CardResult,
  type ChargeTerms,
  type Document,
} from '@pilotlight/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import * as z from 'zod';
import { isTemporary } from '../../../services/api';
import { cardsApi } from '../../../services/api/cards.api';
import { drafts } from '../../../services/storage';
import { flushOutbox, newId, syncNow } from '../../../services/sync';
import { messageOf, notify, notifyError } from '../../../shared/components';

const storedAttempt = chargeTerms.extend({ paidBeforeCents: z.int() });

export type CardStep =
  | { name: 'entry'; amountCents: number; problem?: string }
  | { name: 'charging'; amountCents: number }
  | { name: 'checking'; amountCents: number; attempt: ChargeTerms };

const checkEveryMs = 2000;

/** Our server's refusal means that nothing was charged. Any other error, a proxy's too, says nothing either way. */
const resultFrom = (error: unknown): CardResult =>
  error instanceof Refusal && !isTemporary(error) && error.code !== 'failed'
    ? { status: 'failed', reason: error.message }
    : { status: 'pending' };

/**
 * Charges a card through the processor. An attempt is on disk before it is sent, and until it has
 * a result this only asks about it, after a restart too. It never starts another meanwhile.
 */
export function useCardCharge(
  invoice: Document,
  onCharged: (amountCents: number) => void,
) {
  const key = `cardAttempt/${invoice.id}`;
  const [step, setStep] = useState<CardStep | null>(null);
  const [isSetAside, setIsSetAside] = useState(false);
  const unsettled = step?.name === 'checking' ? step.attempt : null;

  async function follow(attempt: ChargeTerms, result: CardResult) {
    const { amountCents } = attempt;
    if (result.status === 'pending')
      return setStep({ name: 'checking', amountCents, attempt });
    await drafts.clear(key).catch(notifyError);
    syncNow();
    if (isSetAside) {
      setStep(null);
      const outcome =
        result.status === 'succeeded' ? 'went through' : 'did not go through';
      notify(
        `The earlier card payment of ${formatMoney(amountCents)} ${outcome}`,
      );
    } else if (result.status === 'succeeded') onCharged(amountCents);
    else setStep({ name: 'entry', amountCents, problem: result.reason });
  }

  const hear = useEffectEvent(follow);
  const resume = useEffectEvent((stored: unknown) => {
    const attempt = storedAttempt.safeParse(stored).data;
    if (!attempt) return;
    // If money has come in since, this is old news, and must not look like a payment just taken.
    setIsSetAside(attempt.paidBeforeCents !== invoice.paidCents);
    setStep({ name: 'checking', amountCents: attempt.amountCents, attempt });
  });

  useEffect(() => {
    drafts.read(key).then(stored => resume(stored), notifyError);
  }, [key]);

  useEffect(() => {
    if (!unsettled) return;
    let isWatching = true;
    const ask = async () => {
      const result = await cardsApi.check(unsettled).catch(resultFrom);
      if (!isWatching) return;
      if (result.status === 'pending') timer = setTimeout(ask, checkEveryMs);
      else await hear(unsettled, result);
    };
    let timer = setTimeout(ask, 0);
    return () => {
      isWatching = false;
      clearTimeout(timer);
    };
  }, [unsettled]);

  return {
    /** What to show in place of the payment form, if anything. */
    step: isSetAside ? null : step,
    unsettled,

    begin(amountCents: number) {
      setIsSetAside(false);
      setStep(current => current ?? { name: 'entry', amountCents });
    },

    leave() {
      if (unsettled) setIsSetAside(true);
      else setStep(null);
    },

    async charge(token: string) {
      if (step?.name !== 'entry') return;
      const { amountCents } = step;
      const attempt = { id: newId(), documentId: invoice.id, amountCents };
      setStep({ name: 'charging', amountCents });
      try {
        await flushOutbox();
        await drafts.write(key, {
          ...attempt,
          paidBeforeCents: invoice.paidCents,
        });
      } catch (error) {
        return setStep({
          name: 'entry',
          amountCents,
          problem: messageOf(error),
        });
      }
      await follow(
        attempt,
        await cardsApi.charge({ ...attempt, token }).catch(resultFrom),
      );
    },
  };
}
