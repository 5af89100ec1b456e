import { theShop } from '@pilotlight/domain';
import type { Author } from './writing';

export { stillAssigned } from './assignments';
export { refusalFrom } from './constraints';
export { idsOf, membersOf, parentOf, rootsOf, type Selection } from './groups';
export type { Deed } from './history';
export { Loader } from './loader';
export { forgetOldCommits, shelveSettled } from './shelving';
export { Wakeups } from './wakeups';
export { Writer, type AfterWrite } from './writer';
export { accessChanged, type Author, type Writing } from './writing';

/** The author of what customers, outside services and background work cause. */
export const onBehalfOf = (shopId: string): Author => ({ ...theShop, shopId });
