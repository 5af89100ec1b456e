import type { Feature } from '../core';
import { addShift, deleteShift, editShift } from './rules';
import { TimeEntry } from './timeEntry';

export * from './rules';
export * from './shiftForm';
export * from './timeEntry';
export * from './worked';

export const timeFeature: Feature = {
  entities: [TimeEntry],
  rules: [addShift, editShift, deleteShift],
};
