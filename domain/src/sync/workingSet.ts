import { workingSetDays } from '../core';
import { addDays, type Period } from '../dates';

/** A device has every record from this day on, and only some from before. */
export const firstDayHeld = (today: string) => addDays(today, -workingSetDays);

export const isOnDevice = ({ from }: Period, today: string) =>
  from >= firstDayHeld(today);
