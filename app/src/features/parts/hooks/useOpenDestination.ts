import { can, type PartMovement } from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useAppNavigation } from '../../../shared/navigation';

/** Gives the action that opens a movement's job or sale, if it has one that this person may see. */
export function useOpenDestination() {
  const person = usePerson();
  const navigation = useAppNavigation();
  return ({ jobId, documentId }: PartMovement) => {
    if (jobId && can(person, 'seeAllJobs')) {
      return () => navigation.navigate('Job', { jobId });
    }
    return documentId && can(person, 'seeAllInvoices')
      ? () => navigation.navigate('Document', { documentId })
      : undefined;
  };
}
