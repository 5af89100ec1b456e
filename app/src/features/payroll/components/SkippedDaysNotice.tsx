import {
  addDays,
  formatPeriod,
  lastPaidDay,
  type Period,
} from '@pilotlight/domain';
import { useRows, useToday } from '../../../services/sync';
import { Notice } from '../../../shared/components';

interface Props {
  period: Period;
  onOpen: (day: string) => void;
}

/** No run reaches back for days that were left out before it. */
export function SkippedDaysNotice({ period, onOpen }: Props) {
  const today = useToday();
  const paidThrough = useRows(lastPaidDay, []);
  if (!paidThrough || period.from > today) return null;
  const skipped = {
    from: addDays(paidThrough, 1),
    to: addDays(period.from, -1),
  };
  if (skipped.from > skipped.to) return null;
  return (
    <Notice
      message={`${formatPeriod(skipped, today)} is not finalized.`}
      action={{ label: 'Open', onPress: () => onOpen(skipped.from) }}
    />
  );
}
