export type Keyword = 'stop' | 'start' | 'help';

const keywords = new Map<string, Keyword>([
  ...[
    'STOP',
    'STOPALL',
    'QUIT',
    'END',
    'REVOKE',
    'OPTOUT',
    'CANCEL',
    'UNSUBSCRIBE',
  ].map(word => [word, 'stop'] as const),
  ['START', 'start'],
  ['HELP', 'help'],
]);

/** Only a whole message counts: "washer won't stop" is no opt-out. */
export const keywordIn = (body: string): Keyword | undefined =>
  keywords.get(body.replace(/[\s.,!?'"“”‘’-]/g, '').toUpperCase());

export const hasPaymentLink = (body: string) => body.includes('/pay/');

export const withoutLinks = (text: string) =>
  text.replace(/\/pay\/[\w.~-]+/g, '/pay/…');

const quotedAmount = /\s[“"][^“”"]*\$/;

/**
 * Technicians may be allowed to read conversations, and a payment link opens an invoice.
 * Replies need this too: a phone's "Liked" reaction quotes our text, or the start of it.
 */
export function withoutBilling(body: string): string {
  if (!hasPaymentLink(body) && !quotedAmount.test(body)) return body;
  return withoutLinks(body).replace(/\$[\d,]+(\.\d+)?/g, '$…');
}
