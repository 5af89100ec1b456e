import {
  addDayOff,
  DayOff,
  removeDayOff,
  type ArrivalWindow,
} from '@pilotlight/domain';
import { currentRows, newId } from '../../services/sync';
import { saveWithUndo, type Undoable } from './moving';

const restore = (dayOff: DayOff) => addDayOff.with({ ...dayOff, id: newId() });

/** Gives a person these days off. Its undoing brings back any half days that they replace. */
export function timeOff(
  userId: string,
  dates: string[],
  window: ArrivalWindow | null,
): Undoable {
  const added = dates.map(date => ({ id: newId(), userId, date, window }));
  const replaced = currentRows()
    .where(DayOff, 'userId', userId)
    .filter(({ date }) => dates.includes(date));
  return {
    intents: added.map(addDayOff.with),
    undo: () => [
      ...added.map(({ id }) => removeDayOff.with({ id })),
      ...replaced.map(restore),
    ],
  };
}

export const endTimeOff = (daysOff: DayOff[]) =>
  saveWithUndo('Time off removed', {
    intents: daysOff.map(({ id }) => removeDayOff.with({ id })),
    undo: () => daysOff.map(restore),
  });
