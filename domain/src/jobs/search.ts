import type { Row, Rows } from '../core';
import { Address, Appliance, Customer } from '../customers';
import { plainWords } from '../words';
import type { Job } from './job';

/** Rows are replaced and never changed, so what is worked out for one holds while it lives. */
const plainTexts = new WeakMap<Row, string>();

function plainTextOf<R extends Row>(
  row: R | undefined,
  parts: (row: R) => (string | null)[],
): string {
  if (!row) return '';
  const text =
    plainTexts.get(row) ?? plainWords(parts(row).join(' ')).join(' ');
  plainTexts.set(row, text);
  return text;
}

/** The jobs that have every typed word in their problem, customer, address or appliance. */
export function jobsMatching(
  rows: Rows,
  jobs: readonly Job[],
  query: string,
): readonly Job[] {
  const words = plainWords(query);
  if (words.length === 0) return jobs;
  return jobs.filter(job => {
    const texts = [
      plainTextOf(job, ({ jobType, problem }) => [jobType, problem]),
      plainTextOf(rows.find(Customer, job.customerId), ({ name, phones }) => [
        name,
        ...phones,
      ]),
      plainTextOf(rows.find(Address, job.addressId), ({ line }) => [line]),
      plainTextOf(
        rows.find(Appliance, job.applianceId),
        ({ brand, type, model, serial }) => [brand, type, model, serial],
      ),
    ];
    return words.every(word => texts.some(text => text.includes(word)));
  });
}
