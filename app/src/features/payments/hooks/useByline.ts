import { User } from '@pilotlight/domain';
import { useRow } from '../../../services/sync';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';

/** `Today, 5:30 PM · Terry Vance`, in the shop's own time. */
export function useByline(at: string, personId: string | null): string {
  const formatInstant = useFormatInstant();
  const when = formatInstant(at);
  const person = useRow(User, personId);
  return person ? `${when} · ${person.name}` : when;
}
