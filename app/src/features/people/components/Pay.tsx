import {
  formatRate,
  payTypeLabels,
  rateCentsOf,
  Wage,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow } from '../../../services/sync';
import { Card, ListRow, Section } from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { PaySheet } from './PaySheet';

function termsOf({ payType, earnsCommission, overtimeExempt }: Wage) {
  if (payType === 'hourly')
    return earnsCommission ? 'Hourly plus commission' : payTypeLabels.hourly;
  return `${payTypeLabels[payType]}, ${overtimeExempt ? 'exempt from' : 'with'} overtime`;
}

export function Pay({ user }: { user: User }) {
  const wage = useRow(Wage, user.id);
  const [editing, setEditing] = useState(false);
  if (!wage) return null;
  return (
    <Section title="Pay" hint="Seen only by those who run payroll.">
      <Card rows>
        <ListRow
          icon="wallet-outline"
          tone="success"
          title={rateCentsOf(wage) > 0 ? formatRate(wage) : 'No rate set'}
          subtitle={termsOf(wage)}
          trailing={<SyncBadge entity={Wage} id={wage.id} />}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && (
        <PaySheet
          name={user.name}
          wage={wage}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
