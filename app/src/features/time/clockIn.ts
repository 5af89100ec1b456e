import { addShift } from '@pilotlight/domain';
import { newId, now, save } from '../../services/sync';

export const clockIn = () =>
  save(addShift.with({ id: newId(), clockIn: now() }));
