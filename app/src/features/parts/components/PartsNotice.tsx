import {
  isReadyToBook,
  isReturnVisit,
  partsOrderedFor,
  type Job,
  type Rows,
} from '@pilotlight/domain';
import type { ComponentProps } from 'react';
import { useCan } from '../../../services/session';
import { useRows } from '../../../services/sync';
import { Notice } from '../../../shared/components';

function noticeOf(
  rows: Rows,
  job: Job,
  dispatches: boolean,
): ComponentProps<typeof Notice> | null {
  if (isReturnVisit(rows, job)) {
    const parts = partsOrderedFor(rows, job, 'fulfilled');
    return {
      icon: 'cube-outline',
      title: 'Return visit',
      message: parts && `Bring: ${parts}`,
    };
  }
  if (job.status !== 'NeedsParts') return null;
  if (isReadyToBook(rows, job)) {
    return {
      tone: 'success',
      title: 'The parts are in',
      message: dispatches
        ? 'Book the return visit.'
        : 'The office can book the return visit.',
    };
  }
  const parts = partsOrderedFor(rows, job, 'open');
  return {
    tone: 'warning',
    icon: 'time-outline',
    message: parts
      ? `Parts needed: ${parts}`
      : `${dispatches ? 'Book' : 'The office books'} the return visit when the parts are in.`,
  };
}

/** Which parts a job waits for, that they are in, or what to bring when going back. */
export function PartsNotice({ job }: { job: Job }) {
  const dispatches = useCan('dispatch');
  const notice = useRows(
    rows => noticeOf(rows, job, dispatches),
    [job, dispatches],
  );
  return notice && <Notice {...notice} />;
}
