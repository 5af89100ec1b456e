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

const paymentLink = /\/pay\/[\w.~-]+/g;

/**
 * Technicians may be allowed to read conversations, and a payment link opens an invoice.
 * Replies need this too: a phone's "Liked" reaction quotes the whole of our text.
 */
export function withoutBilling(body: string): string {
  const unlinked = body.replace(paymentLink, '/pay/…');
  return unlinked === body ? body : unlinked.replace(/\$[\d,]+(\.\d+)?/g, '$…');
}
