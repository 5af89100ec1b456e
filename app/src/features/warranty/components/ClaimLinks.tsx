import {
  claimsOf,
  Document,
  isClaimable,
  newestFirst,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useRows } from '../../../services/sync';
import { Button, LongCard, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { ClaimRow } from './ClaimRow';
import { NewClaimSheet } from './NewClaimSheet';

export const JobClaims = ({ jobId }: { jobId: string }) => (
  <ClaimLinks field="jobId" id={jobId} />
);

export const InvoiceClaims = ({ documentId }: { documentId: string }) => (
  <ClaimLinks field="id" id={documentId} />
);

/** The claims on some invoices, and the way to make one. Draws nothing for a technician. */
function ClaimLinks({ field, id }: { field: 'id' | 'jobId'; id: string }) {
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const { claims, claimable } = useRows(
    rows => {
      const documents = newestFirst(rows.where(Document, field, id));
      return {
        claims: documents.flatMap(document => claimsOf(rows, document.id)),
        claimable: documents.filter(document => isClaimable(rows, document)),
      };
    },
    [field, id],
  );
  const isOffice = useCan('seeAllInvoices');
  if (!isOffice || claims.length + claimable.length === 0) return null;

  return (
    <Section title="Warranty">
      <LongCard
        items={claims}
        renderItem={claim => <ClaimRow claim={claim} />}
      />
      {claimable.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="New claim"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <NewClaimSheet
          invoices={claimable}
          onAdded={claimId => navigation.navigate('Claim', { claimId })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
