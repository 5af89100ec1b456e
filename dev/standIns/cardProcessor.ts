import { randomUUID } from 'node:crypto';
import express from 'express';
import { SignedService, type Answer, type Message } from './signedService';

export const testCards = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};

type Verdict =
  { status: 'succeeded'; ref: string } | { status: 'declined'; reason: string };

const digitsOf = (number: string) => number.replace(/\D/g, '');

const form = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Card details</title>
<link rel="icon" href="data:,">
<style>
  body { margin: 0; padding: 12px; background: #fff; color: #1f2937; font: 16px system-ui }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 6px; padding: 0 12px; border: 1px solid #6b7280; border-radius: 10px; font: inherit }
  button { background: #1f2937; color: #fff; font-weight: 600 }
  p { margin: 8px 0 4px; color: #4b5563; font-size: 13px }
</style>
<form>
  <label>Card number <input name="number" inputmode="numeric" autocomplete="off" required></label>
  <p>Stand-in: ${testCards.approved} is approved, and any other is declined.</p>
  <button>Use this card</button>
</form>
<script>
  document.forms[0].onsubmit = async event => {
    event.preventDefault();
    const reply = await fetch('tokens', { method: 'POST', body: event.target.number.value });
    parent.postMessage({ type: 'card.token', token: await reply.text() }, '*');
  };
</script>
</html>`;

/** `received` holds the charges and refunds that moved money, each with its `ref`. */
export class CardProcessor extends SignedService {
  private readonly cardsByToken = new Map<string, string>();
  private readonly verdicts = new Map<string, Verdict>();

  constructor(url: string) {
    super(url);
    this.router
      .get('/form', (_request, response) => response.send(form))
      .post('/tokens', express.text(), (request, response) =>
        response.type('text').send(this.tokenFor(request.body)),
      );
  }

  /** Like a real one, a token is good for one charge. */
  tokenFor(number = testCards.approved): string {
    const token = `tok_${randomUUID()}`;
    this.cardsByToken.set(token, digitsOf(number));
    return token;
  }

  protected override handle(message: Message): Answer {
    if (message.type === 'card.form') return [200, { url: `${this.url}/form` }];
    const verdict = this.verdicts.get(message.id) ?? this.decide(message);
    this.verdicts.set(message.id, verdict);
    return [200, verdict];
  }

  private decide(message: Message): Verdict {
    const reason = this.objectionTo(message);
    if (reason) return { status: 'declined', reason };
    const ref = `ref_${randomUUID().slice(0, 13)}`;
    this.received.push({ ...message, ref });
    return { status: 'succeeded', ref };
  }

  private objectionTo({
    type,
    token,
    chargeRef,
    amountCents,
  }: Message): string | null {
    if (type === 'card.lookup')
      return 'The request never reached the processor.';
    if (this.behaviour.outcome === 'decline') return 'The card was declined.';
    if (type === 'card.refund')
      return amountCents > this.leftOf(chargeRef)
        ? 'That is more than is left of the charge.'
        : null;
    const card = this.cardsByToken.get(token);
    if (!this.cardsByToken.delete(token)) return 'Enter the card again.';
    return card === digitsOf(testCards.approved)
      ? null
      : 'The card was declined.';
  }

  private leftOf(chargeRef: string): number {
    const charged =
      this.received.find(({ ref }) => ref === chargeRef)?.amountCents ?? 0;
    return this.received
      .filter(refund => refund.chargeRef === chargeRef)
      .reduce((left, refund) => left - refund.amountCents, charged);
  }
}
