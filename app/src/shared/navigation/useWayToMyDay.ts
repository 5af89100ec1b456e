import {
  awaitsRebooking,
  isFinished,
  isOnCrew,
  type Job,
} from '@pilotlight/domain';
import { usePerson } from '../../services/session';
import { useToday } from '../../services/sync';
import { useAppNavigation } from './useAppNavigation';

/** The button that leads on to the next stop, for the crew of a trip that ended today. */
export function useWayToMyDay(job: Job | undefined) {
  const navigation = useAppNavigation();
  const { id } = usePerson();
  const today = useToday();
  if (
    job?.date !== today ||
    !isOnCrew(job, id) ||
    !(isFinished(job) || awaitsRebooking(job))
  ) {
    return undefined;
  }
  return {
    label: 'Go to My Day',
    onPress: () => navigation.navigate('MyDay', undefined, { pop: true }),
  };
}
