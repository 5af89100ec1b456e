import { extractText } from 'unpdf';
import type { Account } from './account';

export async function pagesOf(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export async function downloadPages(url: string, account?: Account) {
  const reply = await fetch(url, {
    headers: account && {
      authorization: `Bearer ${account.session.accessToken}`,
    },
  });
  expect(reply.headers.get('content-type')).toBe('application/pdf');
  return pagesOf(new Uint8Array(await reply.arrayBuffer()));
}

export const pdfPagesOf = (account: Account, documentId: string) =>
  downloadPages(`${account.serverUrl}/documents/${documentId}/pdf`, account);
