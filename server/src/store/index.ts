import { theShop } from '@pilotlight/domain';
import type { Author } from './writer';

export { stillAssigned } from './assignments';
export { refusalFrom } from './constraints';
export { idsOf, membersOf, parentOf, rootsOf, type Selection } from './groups';
export type { Deed } from './history';
export { Loader } from './loader';
export { forgetOldCommits, shelveSettled } from './shelving';
export { Wakeups } from './wakeups';
export {
  accessChanged,
  Writer,
  type AfterWrite,
  type Author,
  type Writing,
} from './writer';

/** The author of what customers, outside services and background work cause. */
export const onBehalfOf = (shopId: string): Author => ({ ...theShop, shopId });
