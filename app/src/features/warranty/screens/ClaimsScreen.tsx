import {
  claimStatuses,
  describeDocument,
  Document,
  isClaimable,
  mentions,
  newestFirst,
  sortedBy,
  WarrantyClaim,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useOlderRecords, useRows } from '../../../services/sync';
import {
  Card,
  ListScreen,
  NewButton,
  optionsOf,
  SplitView,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { OlderRecordsNote } from '../../sync';
import { ClaimDetail } from '../components/ClaimDetail';
import { ClaimRow } from '../components/ClaimRow';
import { NewClaimSheet } from '../components/NewClaimSheet';
import { OwedByProviders } from '../components/OwedByProviders';

const filters = ['Open', ...claimStatuses] as const;
type Filter = (typeof filters)[number];

export default function ClaimsScreen({ navigation }: ScreenProps<'Claims'>) {
  const [filter, setFilter] = useState<Filter>('Open');
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const { selectedId, open, close } = useSplitSelection(claimId =>
    navigation.navigate('Claim', { claimId }),
  );
  const isClosed = filter === 'Paid' || filter === 'Denied';
  const older = useOlderRecords(
    isClosed
      ? { path: '/warranty-claims/older', params: { status: filter } }
      : null,
  );
  const claims = useRows(
    rows =>
      sortedBy(
        rows
          .all(WarrantyClaim)
          .filter(({ status, closedAt }) =>
            filter === 'Open' ? !closedAt : status === filter,
          )
          .filter(claim =>
            mentions(
              `${claim.provider} ${claim.claimNo} ${describeDocument(rows, claim.documentId)}`,
              query,
            ),
          ),
        claim => claimStatuses.indexOf(claim.status),
        // The longest wait comes first, or else the latest result.
        ({ closedAt, createdAt }) =>
          closedAt ? -Date.parse(closedAt) : Date.parse(createdAt),
      ),
    [filter, query],
  );
  const claimable = useRows(
    rows =>
      adding
        ? newestFirst(
            rows.all(Document).filter(document => isClaimable(rows, document)),
          )
        : [],
    [adding],
  );

  const list = (
    <ListScreen<WarrantyClaim, Filter>
      title="Warranty claims"
      actions={<NewButton label="New claim" onPress={() => setAdding(true)} />}
      search={{
        label: 'Search claims',
        placeholder: 'Provider, number or customer',
        value: query,
        onChange: setQuery,
      }}
      filter={{
        label: 'Status',
        value: filter,
        onChange: setFilter,
        options: optionsOf(filters),
      }}
      listHeader={
        filter === 'Open' && !query && <OwedByProviders onPress={setQuery} />
      }
      listFooter={<OlderRecordsNote of="claims" {...older} />}
      items={claims}
      groupOf={claim => claim.status}
      renderItem={claim => (
        <Card rows selected={claim.id === selectedId}>
          <ClaimRow claim={claim} onPress={() => open(claim.id)} />
        </Card>
      )}
      empty={{
        icon: 'shield-checkmark-outline',
        title: 'No open claims',
        message:
          'Lines that are marked “Under warranty” on an invoice appear here as a draft claim.',
        action: {
          label: 'Add a claim',
          icon: 'add',
          onPress: () => setAdding(true),
        },
      }}
    />
  );

  return (
    <>
      <SplitView
        list={list}
        detail={
          selectedId && (
            <ClaimDetail
              key={selectedId}
              claimId={selectedId}
              onDeleted={close}
            />
          )
        }
        placeholder={{
          icon: 'shield-checkmark-outline',
          title: 'Choose a claim',
        }}
      />
      {adding && (
        <NewClaimSheet
          invoices={claimable}
          onAdded={open}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
