import { Part } from '../catalog';
import type { Feature } from '../core';
import {
  addPartCost,
  correctPartCost,
  costsAreSummed,
  PartCost,
  PartCostTotal,
} from './costs';
import { PartMovement, stockFollowsMovements } from './movement';
import { moveStock } from './movementRules';
import {
  stockFollowsJobs,
  stockFollowsLines,
  voidsPutStockBack,
} from './outgoing';
import { addPart, editPart } from './partRules';

export * from './awaited';
export {
  isReadyToBook,
  jobsReadyToBook,
  openBackorderOf,
  openBackorders,
} from './backorders';
export {
  averageCostCents,
  correctPartCost,
  PartCost,
  PartCostTotal,
} from './costs';
export { billingAsSeen, lineForPart, mayFitParts } from './fitting';
export { PartMovement, stockEffect } from './movement';
export * from './movementRules';
export { usesOf } from './outgoing';
export * from './partRules';

export const partsFeature: Feature = {
  entities: [Part, PartCost, PartCostTotal, PartMovement],
  rules: [addPart, editPart, moveStock, addPartCost, correctPartCost],
  reactions: [
    costsAreSummed,
    stockFollowsMovements,
    stockFollowsLines,
    stockFollowsJobs,
    voidsPutStockBack,
  ],
};
