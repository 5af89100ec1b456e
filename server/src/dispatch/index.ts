import type { ServerFeature } from '../feature';
import { countJobsByDay, findJobsOfDay } from './routes';

export const dispatchFeature: ServerFeature = {
  routes: [findJobsOfDay, countJobsByDay],
};
