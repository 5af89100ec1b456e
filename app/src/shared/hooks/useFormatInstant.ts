import { formatInstant } from '@pilotlight/domain';
import { useShop, useToday } from '../../services/sync';

/** Gives `Today, 5:30 PM`, on the shop's own clock. */
export function useFormatInstant() {
  const { timezone } = useShop();
  const today = useToday();
  return (instant: string) => formatInstant(instant, timezone, today);
}
