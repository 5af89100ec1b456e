import { Document, field, readDocumentSearch } from '@pilotlight/domain';
import * as z from 'zod';
import { route } from '../http/route';
import { recordLimit, sendOlderRecords } from '../sync';

// Open and overdue invoices are missing here because they never leave the devices.
const filter = z.enum(['all', 'paid', 'estimates', 'drafts', 'void']);

const conditions: Record<z.output<typeof filter>, string> = {
  all: 'true',
  paid: `status = 'Paid'`,
  // No estimate is ever Paid, but saying so lets the index of the few others be used.
  estimates: `kind = 'estimate' and status <> 'Paid'`,
  drafts: `status = 'Draft'`,
  void: `status = 'Void'`,
};

// Most names are plain ASCII, and take a third of the time this way.
const foldedName = `lower(case
  when octet_length(name) = length(name) then replace(name, '''', '')
  else regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f''’]', '', 'g') end)`;

const matchesSearch = `(
  (number = $1 and number > 0) or total_cents = $2 or customer_id = any (array(
    select id from customers where ${foldedName} like all ($3))))`;

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

export const searchDocuments = route({
  method: 'get',
  path: '/documents/older',
  summary:
    'Search the estimates and invoices that have left the working set, by payer, number or total',
  access: 'seeAllInvoices',
  query: z.object({
    search: field.label.default(''),
    filter: filter.default('all'),
    limit: recordLimit,
  }),
  async handle(call) {
    const { words, number, totalCents } = readDocumentSearch(call.query.search);
    const isSearch = words.length > 0;
    await sendOlderRecords(call, {
      entity: Document,
      clauses: `where seq = 0 and ${conditions[call.query.filter]} and ${isSearch ? matchesSearch : 'true'}
                order by created_at desc`,
      values: isSearch ? [number, totalCents, words.map(containing)] : [],
      limit: call.query.limit,
    });
  },
});
