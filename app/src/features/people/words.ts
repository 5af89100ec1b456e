import { roleLabels, type Role, type User } from '@pilotlight/domain';

const usualFirst: Role[] = ['tech', 'office', 'owner'];

export const roleOptions = usualFirst.map(role => ({
  value: role,
  label: roleLabels[role],
}));

export const firstName = ({ name }: Pick<User, 'name'>) =>
  name.split(/\s/)[0] ?? name;

export const capacityOf = ({ capacityAM, capacityPM }: User) =>
  capacityAM + capacityPM > 0
    ? `${capacityAM} AM and ${capacityPM} PM jobs`
    : null;
