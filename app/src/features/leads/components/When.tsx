import { factLine, formatInstant } from '@pilotlight/domain';
import { useShop, useToday } from '../../../services/sync';
import { Text } from '../../../shared/components';

/** A moment on the shop's clock, among other small facts. */
export function When({
  at,
  before,
  after,
}: {
  at: string;
  before?: string;
  after?: string;
}) {
  const moment = formatInstant(at, useShop().timezone, useToday());
  return (
    <Text variant="caption" tone="muted">
      {factLine(before, moment, after)}
    </Text>
  );
}
