import { monthAround, weekAround, type Period } from '../dates';

export type TakingsSpan = 'day' | 'week' | 'month';

export function takingsPeriodAround(day: string, span: TakingsSpan): Period {
  if (span === 'day') return { from: day, to: day };
  return span === 'week' ? weekAround(day) : monthAround(day);
}
