import {
  callerOf,
  isConnected,
  Lead,
  leadFields,
  leadStatusLabels,
  sortedBy,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  ListScreen,
  NewButton,
  SplitView,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { AddLeadSheet } from '../components/AddLeadSheet';
import { LeadCard } from '../components/LeadCard';
import { LeadDetail } from '../components/LeadDetail';
import { NoPhoneLine } from '../components/NoPhoneLine';

export default function LeadsScreen({ navigation }: ScreenProps<'Leads'>) {
  const [status, setStatus] = useState<Lead['status']>('Open');
  const [adding, setAdding] = useState(false);
  const { selectedId, open } = useSplitSelection(id =>
    navigation.navigate('Lead', { id }),
  );
  const hasLine = useRows(rows => isConnected(rows, 'phoneLine'), []);
  const leads = useRows(
    rows =>
      sortedBy(rows.all(Lead), lead => lead.createdAt).map(lead => ({
        ...lead,
        caller: callerOf(rows, lead),
      })),
    [],
  );
  const withStatus = (wanted: Lead['status']) =>
    leads.filter(lead => lead.status === wanted);

  return (
    <>
      <SplitView
        placeholder={{ icon: 'call-outline', title: 'Choose a lead' }}
        detail={selectedId && <LeadDetail key={selectedId} id={selectedId} />}
        list={
          <ListScreen
            title="Leads"
            actions={
              <NewButton label="New lead" onPress={() => setAdding(true)} />
            }
            filter={{
              label: 'Status',
              value: status,
              onChange: setStatus,
              options: leadFields.status.options.map(value => ({
                value,
                label: leadStatusLabels[value],
                count: withStatus(value).length,
              })),
            }}
            // Whoever has waited longest comes first.
            items={
              status === 'Open'
                ? withStatus(status)
                : withStatus(status).reverse()
            }
            renderItem={lead => (
              <LeadCard
                lead={lead}
                selected={lead.id === selectedId}
                onPress={() => open(lead.id)}
              />
            )}
            listHeader={!hasLine && <NoPhoneLine />}
            empty={{
              icon: 'call-outline',
              title: 'Nobody is waiting for a call',
              message:
                'Missed calls appear here, with the problem and address that the caller texts back.',
              action: {
                label: 'Add a lead',
                icon: 'add',
                variant: 'secondary',
                onPress: () => setAdding(true),
              },
            }}
          />
        }
      />
      {adding && (
        <AddLeadSheet
          onAdded={() => setStatus('Open')}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
