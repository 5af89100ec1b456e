import {
  isOnCrew,
  isReturnVisit,
  isStillToDo,
  isUnderWay,
  Job,
  jobFacts,
  partsOrderedFor,
  pointOf,
  routeMiles,
  stopsOf,
  type JobFacts,
  type Stop,
} from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useRows, useShop } from '../../../services/sync';

export interface DayStop extends Stop {
  facts: JobFacts;
  /** On a return visit, the parts that it is for. */
  toBring: string;
}

export function useDay(day: string) {
  const { id: personId } = usePerson();
  const shop = useShop();
  return useRows(
    rows => {
      const stops = stopsOf(rows, personId, day).map((stop): DayStop => ({
        ...stop,
        facts: jobFacts(rows, stop.job),
        toBring: isReturnVisit(rows, stop.job)
          ? partsOrderedFor(rows, stop.job, 'fulfilled')
          : '',
      }));
      const toDo = stops.filter(stop => !stop.outcome);
      return {
        shop,
        stops,
        left: toDo.length,
        next: toDo.find(stop => isUnderWay(stop.job)) ?? toDo[0],
        miles: routeMiles(pointOf(shop), stops),
        canceled: rows
          .where(Job, 'date', day)
          .filter(job => job.status === 'Canceled' && isOnCrew(job, personId))
          .map(job => ({ job, facts: jobFacts(rows, job) })),
        leftOver: rows
          .where(Job, 'techId', personId)
          .filter(job => job.date < day && isStillToDo(job)).length,
      };
    },
    [personId, day, shop],
  );
}

export type Day = ReturnType<typeof useDay>;
