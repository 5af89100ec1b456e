import { addDays, field, Payment, workingSetDays } from '@pilotlight/domain';
import * as z from 'zod';
import { selectRows } from '../db/tables';
import { asPerson } from '../db/transaction';
import { route } from '../http/route';

export const listPayments = route({
  method: 'get',
  path: '/payments',
  summary:
    'List the payments taken between two days; the last 60 days by default',
  access: 'seeAllInvoices',
  query: z.object({ from: field.day.optional(), to: field.day.optional() }),
  async handle({ caller, query, services }) {
    const {
      to = addDays(new Date().toISOString().slice(0, 10), 1),
      from = addDays(to, -workingSetDays - 1),
    } = query;
    const payments = await asPerson(services.database, caller, sql =>
      selectRows(
        sql,
        Payment,
        'where day between $1 and $2 order by payments.at desc',
        [from, to],
      ),
    );
    return { payments, from, to };
  },
});
