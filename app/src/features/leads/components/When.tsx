import { factLine } from '@pilotlight/domain';
import { Text } from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';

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
  const formatInstant = useFormatInstant();
  const moment = formatInstant(at);
  return (
    <Text variant="caption" tone="muted">
      {factLine(before, moment, after)}
    </Text>
  );
}
