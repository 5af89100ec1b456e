import { formatInstant, User } from '@pilotlight/domain';
import { useRow, useShop, useToday } from '../../../services/sync';

/** `Today, 5:30 PM · Terry Vance`, in the shop's own time. */
export function useByline(at: string, personId: string | null): string {
  const when = formatInstant(at, useShop().timezone, useToday());
  const person = useRow(User, personId);
  return person ? `${when} · ${person.name}` : when;
}
