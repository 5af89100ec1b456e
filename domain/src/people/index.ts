import type { Feature } from '../core';
import { editPerson, editWage } from './rules';
import { User, Wage } from './user';

export * from './rules';
export * from './user';

export const peopleFeature: Feature = {
  entities: [User, Wage],
  rules: [editPerson, editWage],
};
