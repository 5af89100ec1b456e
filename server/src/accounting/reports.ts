import {
  accountingFileName,
  accountingReports,
  dailyTotalsTable,
  Document,
  invoiceEntry,
  invoicesTable,
  isInTheBooks,
  paymentsTable,
  periodInput,
  type AccountingReport,
  type Period,
} from '@pilotlight/domain';
import * as z from 'zod';
import { selectRows } from '../db/tables';
import { asPerson, type Sql } from '../db/transaction';
import { sendCsv, type Cell } from '../http/csv';
import { route } from '../http/route';
import { readTakings } from '../money';
import { Loader } from '../store';

async function readInvoices(sql: Sql, { from, to }: Period) {
  const issued = await selectRows(
    sql,
    Document,
    'where issued_on between $1 and $2 order by number',
    [from, to],
  );
  return new Loader(sql).settle(rows =>
    issued.filter(isInTheBooks).map(invoice => invoiceEntry(rows, invoice)),
  );
}

const tables: Record<
  AccountingReport,
  (sql: Sql, period: Period) => Promise<Cell[][]>
> = {
  invoices: async (sql, period) =>
    invoicesTable(await readInvoices(sql, period)),
  payments: async (sql, period) =>
    paymentsTable((await readTakings(sql, period)).reverse()),
  'daily-totals': async (sql, period) =>
    dailyTotalsTable(
      await readInvoices(sql, period),
      await readTakings(sql, period),
      period,
    ),
};

export const downloadAccountingReport = route({
  method: 'get',
  path: '/accounting/:report',
  summary: 'Download the invoices, payments or daily totals of a period as CSV',
  access: 'seeMoney',
  params: z.object({ report: z.enum(accountingReports) }),
  query: periodInput,
  async handle({
    caller,
    params: { report },
    query: period,
    services,
    response,
  }) {
    const table = await asPerson(services.database, caller, sql =>
      tables[report](sql, period),
    );
    sendCsv(response, accountingFileName(report, period), table);
  },
});
