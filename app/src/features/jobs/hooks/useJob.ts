import {
  Address,
  Appliance,
  Customer,
  isOnCrew,
  Job,
  type Entity,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { recordsOf, useOlderRecords, useRow } from '../../../services/sync';
import { useEverTrue } from '../../../shared/hooks/useEverTrue';

/** A job from this device, or else from the server, with all that its screen shows. */
export function useJob(jobId: string) {
  const person = usePerson();
  const job = useRow(Job, jobId);
  const [isOlder] = useState(!job);
  const ifOlder = (entity: Entity, field: string, value?: string | null) =>
    isOlder && value ? recordsOf(entity, field, value) : null;

  const search = useOlderRecords(ifOlder(Job, 'id', jobId));
  const history = useOlderRecords(
    ifOlder(Job, 'applianceId', job?.applianceId),
  );
  useOlderRecords(ifOlder(Customer, 'id', job?.customerId));
  useOlderRecords(ifOlder(Address, 'id', job?.addressId));
  useOlderRecords(ifOlder(Appliance, 'id', job?.applianceId));

  const isMine = !!job && isOnCrew(job, person.id);
  return {
    job,
    searchStatus: search.status,
    hasWholeHistory: history.status === 'complete',
    wasTakenAway: useEverTrue(isMine) && !isMine,
  };
}
