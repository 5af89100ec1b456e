import {
  Appliance,
  applianceName,
  formatDay,
  Job,
  WarrantyClaim,
} from '@pilotlight/domain';
import { useRow, useToday } from '../../../services/sync';
import {
  AmountRow,
  Card,
  Divider,
  KeyValue,
  Row,
} from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { ClaimBadge } from './ClaimRow';

const outcomes = {
  billCustomer: 'Billed to the customer',
  writeOff: 'Written off',
};

export function ClaimSummary({ claim }: { claim: WarrantyClaim }) {
  const {
    id,
    claimNo,
    claimedCents,
    paidCents,
    submittedOn,
    paidOn,
    denialAction,
    denialReason,
  } = claim;
  const today = useToday();
  const appliance = useRow(Appliance, useRow(Job, claim.jobId)?.applianceId);
  return (
    <Card>
      <Row wrap>
        <ClaimBadge claim={claim} />
        <SyncBadge entity={WarrantyClaim} id={id} />
      </Row>
      <AmountRow total label="Claimed" cents={claimedCents} />
      {paidCents > 0 && (
        <AmountRow label="Paid by the provider" cents={paidCents} />
      )}
      {denialAction && (
        <AmountRow
          label={outcomes[denialAction]}
          cents={claimedCents - paidCents}
        />
      )}
      <Divider />
      <KeyValue label="Claim number" value={claimNo || 'None yet'} />
      {appliance && (
        <>
          <KeyValue label="Appliance" value={applianceName(appliance)} />
          <KeyValue label="Model" value={appliance.model || 'Not recorded'} />
          <KeyValue label="Serial" value={appliance.serial || 'Not recorded'} />
        </>
      )}
      {submittedOn && (
        <KeyValue label="Submitted" value={formatDay(submittedOn, today)} />
      )}
      {paidOn && <KeyValue label="Paid" value={formatDay(paidOn, today)} />}
      {!!denialReason && <KeyValue label="Their reason" value={denialReason} />}
    </Card>
  );
}
