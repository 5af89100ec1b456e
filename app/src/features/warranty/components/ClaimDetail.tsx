import {
  awaitsPayment,
  claimedLines,
  deleteClaim,
  describeDocument,
  Document,
  editClaim,
  formatMoney,
  isWithProvider,
  lineCategoryLabels,
  lineCents,
  lineName,
  providerName,
  WarrantyClaim,
  type ClaimStatus,
} from '@pilotlight/domain';
import { useState } from 'react';
import { save, useRow, useRowOfAnyAge, useRows } from '../../../services/sync';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  IconButton,
  ListRow,
  LongCard,
  Row,
  Screen,
  Section,
  Skeleton,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { SendSheet } from '../../sending';
import { ClaimSheet } from './ClaimSheet';
import { ClaimSummary } from './ClaimSummary';
import { ResultSheet } from './ResultSheet';

/** Give it the claim's id as its key. */
export function ClaimDetail({
  claimId,
  onDeleted,
}: {
  claimId: string;
  onDeleted: () => void;
}) {
  const { row, status } = useRowOfAnyAge(WarrantyClaim, claimId);
  if (row) return <Claim claim={row} onDeleted={onDeleted} />;
  return (
    <Screen title="Warranty claim">
      {status === 'loading' ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title="This claim could not be found"
          message={
            status === 'unavailable'
              ? 'Older claims open once there is signal.'
              : 'It was deleted, or its lines are no longer under warranty.'
          }
        />
      )}
    </Screen>
  );
}

function Claim({
  claim,
  onDeleted,
}: {
  claim: WarrantyClaim;
  onDeleted: () => void;
}) {
  const { id, status, documentId, jobId, claimedCents } = claim;
  const navigation = useAppNavigation();
  const lines = useRows(rows => claimedLines(rows, claim), [claim]);
  const invoice = useRows(
    rows => describeDocument(rows, documentId),
    [documentId],
  );
  const billed = useRow(
    Document,
    claim.denialAction === 'billCustomer' ? documentId : null,
  );
  const [sheet, setSheet] = useState<
    'edit' | 'submit' | 'Paid' | 'Denied' | 'send' | null
  >(null);
  const sheetProps = { claim, onClose: () => setSheet(null) };
  const mark = (next: ClaimStatus) => () =>
    save(editClaim.with({ id, status: next }));

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this claim?',
      message: `${formatMoney(claimedCents)} goes back on the customer’s bill.`,
      confirmLabel: 'Delete claim',
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (isSure) await save(deleteClaim.with({ id })).then(onDeleted);
  }

  return (
    <Screen
      title={providerName(claim)}
      subtitle="Warranty claim"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit claim"
          onPress={() => setSheet('edit')}
        />
      }
      footer={
        !claim.closedAt ? (
          <Row>
            <Button
              variant="secondary"
              label="Denied"
              accessibilityLabel="Mark as denied"
              onPress={() => setSheet('Denied')}
            />
            {status === 'Draft' ? (
              <Button
                grow
                label="Mark as submitted"
                onPress={() => setSheet('submit')}
              />
            ) : (
              <Button
                grow
                label="Record payment"
                onPress={() => setSheet('Paid')}
              />
            )}
          </Row>
        ) : (
          billed &&
          awaitsPayment(billed) && (
            <Button
              icon="paper-plane-outline"
              label={`Send the bill for ${formatMoney(billed.balanceCents)}`}
              onPress={() => setSheet('send')}
            />
          )
        )
      }
    >
      <ClaimSummary claim={claim} />
      <Section title="Claimed lines" hint="Before tax and discounts">
        <LongCard
          items={lines}
          renderItem={line => (
            <ListRow
              title={lineName(line)}
              subtitle={lineCategoryLabels[line.category]}
              value={formatMoney(lineCents(line))}
            />
          )}
        />
      </Section>
      <Card rows>
        <ListRow
          icon="receipt-outline"
          title={invoice}
          onPress={() => navigation.navigate('Document', { documentId })}
        />
        {jobId && (
          <ListRow
            icon="construct-outline"
            title="Job"
            subtitle="Model, serial number and notes"
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        )}
      </Card>
      {status === 'Submitted' && (
        <Button
          variant="secondary"
          label="Mark as approved"
          onPress={mark('Approved')}
        />
      )}
      {isWithProvider(claim) && (
        <Button
          variant="quiet"
          label="Take back to draft"
          onPress={mark('Draft')}
        />
      )}
      {status === 'Draft' && (
        <Button variant="quietDanger" label="Delete claim" onPress={remove} />
      )}
      {(sheet === 'edit' || sheet === 'submit') && (
        <ClaimSheet submits={sheet === 'submit'} {...sheetProps} />
      )}
      {(sheet === 'Paid' || sheet === 'Denied') && (
        <ResultSheet status={sheet} {...sheetProps} />
      )}
      {sheet === 'send' && billed && (
        <SendSheet document={billed} onClose={sheetProps.onClose} />
      )}
    </Screen>
  );
}
