import { countOf, roleLabels, type Role, type User } from '@pilotlight/domain';
import { optionsOf } from '../../shared/components';

const usualFirst: Role[] = ['tech', 'office', 'owner'];

export const roleOptions = optionsOf(usualFirst, roleLabels);

export function capacityOf({ capacityAM, capacityPM }: User) {
  const jobs = capacityAM + capacityPM;
  return jobs > 0 && `Up to ${countOf(jobs, 'job')} a day`;
}
