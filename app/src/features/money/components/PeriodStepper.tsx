import {
  addDays,
  addMonths,
  formatDate,
  formatPeriod,
  takingsPeriodAround,
  weekAround,
  type TakingsSpan,
} from '@pilotlight/domain';
import { DayStepper } from '../../../shared/components';

interface Props {
  day: string;
  today: string;
  span: TakingsSpan;
  onChange: (day: string) => void;
}

export function periodName(
  day: string,
  span: TakingsSpan,
  today: string,
): string {
  if (span !== 'week')
    return formatDate(day, span === 'day' ? 'dddd, MMM D, YYYY' : 'MMMM YYYY');
  return formatPeriod(weekAround(day), today);
}

const steps = {
  week: (day: string, by: number) => addDays(day, 7 * by),
  month: addMonths,
};

export function PeriodStepper({ day, today, span, onChange }: Props) {
  const isCurrent = takingsPeriodAround(day, span).to >= today;
  return (
    <DayStepper
      day={isCurrent ? today : day}
      today={today}
      max={today}
      onChange={onChange}
      period={
        span === 'day'
          ? undefined
          : {
              name: span,
              label: periodName(day, span, today),
              step: steps[span],
            }
      }
    />
  );
}
