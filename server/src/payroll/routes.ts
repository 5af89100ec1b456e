import {
  closePayPeriod,
  payrollFileName,
  payrollOfRun,
  payrollTable,
  periodInput,
  previewPayroll,
  type Period,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asShop } from '../db/transaction';
import { sendCsv } from '../http/csv';
import { route } from '../http/route';
import type { Services } from '../services';
import { Loader } from '../store';
import { readPast } from './past';

/** Reads as the shop, because commission comes from invoices that the caller may not see. */
const readPayroll = ({ database }: Services, shopId: string, period: Period) =>
  asShop(database, shopId, async sql => {
    const past = await readPast(sql, shopId);
    const now = new Date().toISOString();
    return new Loader(sql).settle(rows =>
      previewPayroll(rows, period, past, now),
    );
  });

export const showPayroll = route({
  method: 'get',
  path: '/payroll/preview',
  summary:
    'Work out each person’s gross pay between two days, or give the final run of those days',
  access: 'runPayroll',
  query: periodInput,
  handle: ({ caller, query, services }) =>
    readPayroll(services, caller.shopId, query),
});

export const downloadPayroll = route({
  method: 'get',
  path: '/payroll/csv',
  summary: 'Download the payroll of a period as CSV',
  access: 'runPayroll',
  query: periodInput,
  async handle({ caller, query, services, response }) {
    const payroll = await readPayroll(services, caller.shopId, query);
    sendCsv(response, payrollFileName(query), payrollTable(payroll));
  },
});

export const addPayrollRun = route({
  method: 'post',
  path: '/payroll/runs',
  summary: 'Finalize the payroll of a period',
  access: 'runPayroll',
  body: periodInput.safeExtend({ grossCents: z.int().optional() }),
  async handle({ caller, body, services }) {
    const run = await services.writer.change(caller, change =>
      closePayPeriod(change, body),
    );
    return payrollOfRun(run);
  },
});
