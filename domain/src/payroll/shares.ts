import { percentOf, shareOf } from '../amounts';

export interface Share {
  userId: string;
  cents: number;
  /** How it follows from the whole commission. Empty when it is the whole. */
  note: string;
}

/** The helpers split one share, which comes out of the lead's. Rounding the running sum loses no cent. */
export function commissionShares(
  wholeCents: number,
  helperSharePct: number,
  leadId: string,
  helperIds: readonly string[],
): Share[] {
  const count = helperIds.length;
  if (count === 0 || helperSharePct === 0)
    return [{ userId: leadId, cents: wholeCents, note: '' }];

  const helpersCents = percentOf(wholeCents, helperSharePct);
  return [
    {
      userId: leadId,
      cents: wholeCents - helpersCents,
      note: `, less ${helperSharePct}% for ${count === 1 ? 'the helper' : 'the helpers'}`,
    },
    ...helperIds.map((userId, index) => ({
      userId,
      cents:
        shareOf(helpersCents, index + 1, count) -
        shareOf(helpersCents, index, count),
      note: ` × ${helperSharePct}% as helper${count === 1 ? '' : `, split ${count} ways`}`,
    })),
  ];
}
