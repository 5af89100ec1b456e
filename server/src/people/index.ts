import type { ServerFeature } from '../feature';
import { createUser, updateUser } from './routes';

export const peopleFeature: ServerFeature = {
  routes: [createUser, updateUser],
};
