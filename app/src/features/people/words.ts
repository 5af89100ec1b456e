import { countOf, roleLabels, type Role, type User } from '@pilotlight/domain';

const usualFirst: Role[] = ['tech', 'office', 'owner'];

export const roleOptions = usualFirst.map(role => ({
  value: role,
  label: roleLabels[role],
}));

export function capacityOf({ capacityAM, capacityPM }: User) {
  const jobs = capacityAM + capacityPM;
  return jobs > 0 && `Up to ${countOf(jobs, 'job')} a day`;
}
