import { field } from '@pilotlight/domain';
import { useToday } from '../../../services/sync';

/** The day in the address, or today when it names none or a mistyped one. */
export function useRouteDay(param: string | undefined) {
  const today = useToday();
  return { today, date: field.day.safeParse(param).data ?? today };
}
