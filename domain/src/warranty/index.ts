import type { Feature } from '../core';
import { WarrantyClaim } from './claim';
import { claimsFollowInvoices, draftClaimsFollowLines } from './drafts';
import { deleteClaim, editClaim, startClaim } from './rules';

export * from './claim';
export { claimableLines, isClaimable, worthOf } from './drafts';
export * from './rules';

export const warrantyFeature: Feature = {
  entities: [WarrantyClaim],
  rules: [startClaim, editClaim, deleteClaim],
  reactions: [draftClaimsFollowLines, claimsFollowInvoices],
};
