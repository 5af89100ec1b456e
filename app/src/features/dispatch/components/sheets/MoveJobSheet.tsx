import {
  Address,
  awaitsRebooking,
  jobCustomerName,
  pointOf,
  type Job,
} from '@pilotlight/domain';
import { useRow, useRows, useToday } from '../../../../services/sync';
import { Sheet } from '../../../../shared/components';
import { moveJob } from '../../moving';
import { placeOnBoard } from '../../words';
import { AppointmentPicker } from '../picker/AppointmentPicker';

interface Props {
  job: Job;
  title?: string;
  onClose: () => void;
}

/** Moves a job, or books its next visit, with one tap. Undo takes the place of a Save button. */
export function MoveJobSheet({ job, title = 'Move to…', onClose }: Props) {
  const today = useToday();
  const address = useRow(Address, job.addressId);
  const subtitle = useRows(
    rows =>
      `${jobCustomerName(rows, job)}\n${awaitsRebooking(job) ? 'Was' : 'Now'}: ${placeOnBoard(rows, job, today)}`,
    [job, today],
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <AppointmentPicker
        job={job}
        point={pointOf(address)}
        value={awaitsRebooking(job) ? null : job}
        onChange={async to => (await moveJob(job, to)) && onClose()}
      />
    </Sheet>
  );
}
