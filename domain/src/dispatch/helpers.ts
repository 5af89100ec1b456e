import { sortedBy, type Rows } from '../core';
import type { Job } from '../jobs';
import { bookingsOn, laneOf, takesJobs, type Lane } from './capacity';

/** The lane, at the job's time, of each person who could help on it. */
export function possibleHelpers(rows: Rows, job: Job): Lane[] {
  const bookings = bookingsOn(rows, job.date);
  const people = bookings.users.filter(
    user =>
      user.id !== job.techId &&
      (takesJobs(user) ||
        (user.active && user.role !== 'office') ||
        job.helperIds.includes(user.id)),
  );
  return sortedBy(people, user => user.name.toLowerCase()).map(user =>
    laneOf(bookings, user, job),
  );
}
