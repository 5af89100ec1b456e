import {
  describeDocument,
  factLine,
  formatMoney,
  providerName,
  type ClaimStatus,
  type WarrantyClaim,
} from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { Badge, ListRow, type Action } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Tone } from '../../../theme';

const tones: Record<ClaimStatus, Tone> = {
  Draft: 'neutral',
  Submitted: 'info',
  Approved: 'accent',
  Denied: 'danger',
  Paid: 'success',
};

export function ClaimBadge({
  claim: { status, paidCents, claimedCents },
}: {
  claim: WarrantyClaim;
}) {
  return (
    <Badge
      tone={tones[status]}
      label={
        status === 'Paid' && paidCents < claimedCents ? 'Paid short' : status
      }
    />
  );
}

/** Opens the claim's own screen, unless it is given something else to do. */
export function ClaimRow({
  claim,
  onPress,
}: {
  claim: WarrantyClaim;
  onPress?: Action;
}) {
  const navigation = useAppNavigation();
  const invoice = useRows(
    rows => describeDocument(rows, claim.documentId),
    [claim.documentId],
  );
  return (
    <ListRow
      title={providerName(claim)}
      subtitle={factLine(claim.claimNo, invoice)}
      value={formatMoney(claim.claimedCents)}
      trailing={<ClaimBadge claim={claim} />}
      chevron={false}
      onPress={
        onPress ?? (() => navigation.navigate('Claim', { claimId: claim.id }))
      }
    />
  );
}
