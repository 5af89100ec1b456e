import { randomBytes } from 'node:crypto';
import {
  Document,
  documentBehindLink,
  documentContent,
  editionOf,
  heldCents,
  isConnected,
  Refusal,
  shopOf,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asServer, asShop } from '../db/transaction';
import type { Services } from '../services';
import { Loader } from '../store';

// Hexadecimal, because a messages app may leave a last "-" or "_" out of a link.
const newToken = () => randomBytes(16).toString('hex');
const tokenShape = /^[0-9a-f]{32}$/;

const pathOf = (token: string) => `/pay/${token}`;

export const linkParams = z.object({ token: z.string() });

/** A document has one link, until the office withdraws it. Check first that the caller may see it. */
export async function linkTo(
  { database, config }: Services,
  shopId: string,
  documentId: string,
) {
  const fresh = newToken();
  const { rows } = await asShop(database, shopId, sql =>
    sql.query<{ token: string }>(
      `insert into payment_links (shop_id, document_id, token) values ($1, $2, $3)
       on conflict (shop_id, document_id) do update set token = payment_links.token
       returning token`,
      [shopId, documentId, fresh],
    ),
  );
  const path = pathOf(rows[0]?.token ?? fresh);
  return {
    path,
    paymentLinkUrl: config.publicUrl && new URL(path, config.publicUrl).href,
  };
}

const noSuchLink = () =>
  new Refusal(
    404,
    'not_found',
    'This link leads nowhere. Check that it is whole, or ask the shop to send it again.',
  );

/** What a link shows as of now. Technicians hold links too, so it has the amount paid and no payment. */
export async function openLink({ database }: Services, token: string) {
  if (!tokenShape.test(token)) throw noSuchLink();
  const {
    rows: [link],
  } = await asServer(database, sql =>
    sql.query<{ shopId: string; linkedId: string }>(
      'select shop_id as "shopId", document_id as "linkedId" from payment_links where token = $1',
      [token],
    ),
  );
  if (!link) throw noSuchLink();

  return asShop(database, link.shopId, sql =>
    new Loader(sql).settle(rows => {
      const document = documentBehindLink(rows, link.linkedId);
      const shop = shopOf(rows);
      if (!document) throw noSuchLink();
      return {
        path: pathOf(token),
        shop,
        document,
        acceptedEstimate:
          document.id === link.linkedId
            ? undefined
            : rows.find(Document, link.linkedId),
        takesCards: isConnected(rows, 'cardProcessor'),
        isBeingPaid: heldCents(rows, document.id) > 0,
        content: documentContent(rows, document),
        edition: editionOf(rows, document),
      };
    }),
  );
}

export type LinkView = Awaited<ReturnType<typeof openLink>>;
