import { roleLabels, type Role, type User } from '@pilotlight/domain';

const usualFirst: Role[] = ['tech', 'office', 'owner'];

export const roleOptions = usualFirst.map(role => ({
  value: role,
  label: roleLabels[role],
}));

export const firstName = ({ name }: Pick<User, 'name'>) =>
  name.split(/\s/)[0] ?? name;

export function capacityOf({ capacityAM, capacityPM }: User) {
  const jobs = capacityAM + capacityPM;
  return jobs > 0 && `Up to ${jobs === 1 ? '1 job' : `${jobs} jobs`} a day`;
}
