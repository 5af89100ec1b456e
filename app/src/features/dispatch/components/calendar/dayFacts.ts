import {
  arrivalWindows,
  countOf,
  formatLongDate,
  isOverCapacity,
  sumOf,
  type WindowLoad,
} from '@pilotlight/domain';
import type { BadgeProps } from '../../../../shared/components';
import type { CalendarDay } from '../../hooks/useCalendar';

export interface CalendarViewProps {
  days: CalendarDay[];
  today: string;
  onOpen: (date: string) => void;
}

export const isOverbooked = ({ isPast }: CalendarDay, load: WindowLoad) =>
  !isPast && isOverCapacity(load);

/** A closed day shows its counts only if someone was booked anyway. */
export const loadToShow = ({ isOpen, load }: CalendarDay) =>
  load && (isOpen || load.AM.booked + load.PM.booked > 0) ? load : null;

export function remarksOn(day: CalendarDay): BadgeProps[] {
  const windows = day.load ? [day.load.AM, day.load.PM] : [];
  const unassigned = sumOf(windows, window => window.unassigned);
  const lanesOver = sumOf(windows, window => window.lanesOver);
  const remarks: (BadgeProps | false)[] = [
    windows.some(window => isOverbooked(day, window)) && {
      tone: 'danger',
      icon: 'alert-circle',
      label:
        lanesOver > 0 ? `${countOf(lanesOver, 'lane')} over` : 'Over capacity',
    },
    unassigned > 0 && {
      tone: 'warning',
      icon: 'file-tray-outline',
      label: `${unassigned} unassigned`,
    },
    day.isOpen &&
      day.peopleOff.length > 0 && {
        icon: 'bed-outline',
        label: `Off: ${day.peopleOff.join(', ')}`,
      },
  ];
  return remarks.filter(remark => remark !== false);
}

/** `Monday, January 11: 3 AM, 1 PM, 2 unassigned` */
export function spokenFacts(day: CalendarDay): string {
  const load = loadToShow(day);
  const counts = load
    ? arrivalWindows.map(window => `${load[window].booked} ${window}`)
    : [day.isOpen ? 'not loaded' : 'closed'];
  return `${formatLongDate(day.date)}: ${[...counts, ...remarksOn(day).map(remark => remark.label)].join(', ')}`;
}
