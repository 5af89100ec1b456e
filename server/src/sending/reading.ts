import {
  can,
  Document,
  documentContent,
  notFound,
  type Rows,
} from '@pilotlight/domain';
import { asPerson } from '../db/transaction';
import { type Caller } from '../http/route';
import type { Services } from '../services';
import { Loader } from '../store';
import { linkTo } from './links';

/** Row policies decide whose documents the caller gets, and whether their payments come too. */
export function readDocument<T>(
  { database }: Services,
  caller: Caller,
  id: string,
  read: (rows: Rows, document: Document) => T,
) {
  return asPerson(
    database,
    caller,
    sql =>
      new Loader(sql).settle(rows => {
        const document = rows.find(Document, id);
        if (!document) throw notFound(Document.noun);
        return read(rows, document);
      }),
    { withOlderJobs: true },
  );
}

export async function linkFor(services: Services, caller: Caller, id: string) {
  const document = await readDocument(
    services,
    caller,
    id,
    (_rows, found) => found,
  );
  return linkTo(services, caller.shopId, document.id);
}

export const contentFor = (caller: Caller, rows: Rows, document: Document) =>
  documentContent(rows, document, {
    withPayments: can(caller, 'seeAllInvoices'),
  });
