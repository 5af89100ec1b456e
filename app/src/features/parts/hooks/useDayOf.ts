import { formatDay, localDay } from '@pilotlight/domain';
import { useShop, useToday } from '../../../services/sync';

/** Names the shop's day on which something happened. */
export function useDayOf() {
  const { timezone } = useShop();
  const today = useToday();
  return ({ at }: { at: string }) => formatDay(localDay(at, timezone), today);
}
