import {
  Address,
  Appliance,
  applianceName,
  Customer,
  type Job,
  type Rows,
} from '@pilotlight/domain';

/** What every list and screen says of a job. */
export function jobFacts(rows: Rows, job: Job) {
  const customer = rows.find(Customer, job.customerId);
  const appliance = rows.find(Appliance, job.applianceId);
  return {
    customer,
    appliance,
    address: rows.find(Address, job.addressId),
    name: customer?.name ?? 'Customer',
    /** `Whirlpool washer · Will not drain` */
    work: [appliance ? applianceName(appliance) : job.jobType, job.problem]
      .filter(Boolean)
      .join(' · '),
  };
}

export type JobFacts = ReturnType<typeof jobFacts>;
