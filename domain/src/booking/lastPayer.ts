import { sortedBy, type Rows } from '../core';
import { Customer, type Address } from '../customers';
import { Job } from '../jobs';

/** Whoever was billed for the last job at an address, if that was not its own customer. */
export function lastPayerAt(rows: Rows, { id, customerId }: Address) {
  const last = sortedBy(
    rows
      .where(Job, 'customerId', customerId)
      .filter(job => job.addressId === id && job.status !== 'Canceled'),
    job => job.date,
  ).at(-1);
  const payer = rows.find(Customer, last?.billToId);
  return payer && !payer.archived && !payer.erased ? payer : undefined;
}
