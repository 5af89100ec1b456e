import type { Feature } from '../core';
import { addDayOff, DayOff, removeDayOff } from './dayOff';

export * from './capacity';
export * from './dayLoad';
export * from './dayOff';
export * from './helpers';
export * from './moves';
export * from './slots';
export * from './tray';
export * from './windows';

export const dispatchFeature: Feature = {
  entities: [DayOff],
  rules: [addDayOff, removeDayOff],
};
