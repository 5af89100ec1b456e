import type { Feature } from '../core';
import { HandIn } from './handIn';
import { editPerson, editWage } from './rules';
import { User } from './user';
import { Wage } from './wage';

export * from './handIn';
export * from './lateWork';
export * from './rules';
export * from './user';
export * from './wage';

export const peopleFeature: Feature = {
  entities: [User, Wage, HandIn],
  rules: [editPerson, editWage],
};
