import { randomUUID } from 'node:crypto';
import { call, succeeded, type Account } from './account';

/** A customer's browser with scripts off. */
export const visit = (url: string) => call(url, 'GET');

export const hiddenFields = (page: string) =>
  Object.fromEntries(
    [...page.matchAll(/type="hidden"\s+name="(\w+)"\s+value="([^"]*)"/g)].map(
      ([, name, value]) => [name, value],
    ),
  );

/** Posts a form, and follows the redirect that ends a step. */
export async function submit(url: string, fields: Record<string, string>) {
  const reply = await call(url, 'POST', String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });
  return reply.status === 303
    ? visit(new URL(reply.headers.get('location'), url).href)
    : reply;
}

/** What a reader sees of some HTML. */
export const wordsOf = (page: string) =>
  page
    .replace(/<style>.*?<\/style>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');

export const linkOf = async (
  account: Account,
  documentId: string,
): Promise<string> =>
  succeeded(await account.post(`/documents/${documentId}/link`)).paymentLinkUrl;

export const cardCharge = (
  documentId: string,
  amountCents: number,
  token: string,
) => ({ id: randomUUID(), documentId, amountCents, token });
