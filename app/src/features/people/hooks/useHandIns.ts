import { HandIn } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';

export const useWaitingHandIns = () =>
  useRows(
    rows => rows.all(HandIn).filter(({ status }) => status === 'waiting'),
    [],
  );

export const useHandInsOf = (userId: string) =>
  useRows(rows => rows.where(HandIn, 'userId', userId), [userId]);
