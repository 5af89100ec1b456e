import type { Feature } from '../core';
import { Connection } from './connection';
import { dismissFailure, Failure, retryFailure } from './failures';

export * from './connection';
export * from './failures';
export * from './settings';

export const addOnsFeature: Feature = {
  entities: [Connection, Failure],
  rules: [retryFailure, dismissFailure],
};
