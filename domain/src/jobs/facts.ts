import type { Rows } from '../core';
import { Address, Appliance, applianceName, Customer } from '../customers';
import { factLine } from '../words';
import type { Job } from './job';

export const jobCustomerName = (rows: Rows, job: Job) =>
  rows.find(Customer, job.customerId)?.name ?? 'Customer';

/** What every list and screen says of a job. */
export function jobFacts(rows: Rows, job: Job) {
  const customer = rows.find(Customer, job.customerId);
  const appliance = rows.find(Appliance, job.applianceId);
  return {
    customer,
    appliance,
    address: rows.find(Address, job.addressId),
    name: jobCustomerName(rows, job),
    /** `Whirlpool washer · Will not drain` */
    work: factLine(
      appliance ? applianceName(appliance) : job.jobType,
      job.problem,
    ),
  };
}

export type JobFacts = ReturnType<typeof jobFacts>;
