import {
  addDays,
  formatDate,
  formatRate,
  payHistoryOf,
  payTypeLabels,
  rateCentsOf,
  Wage,
  type Pay as Terms,
  type User,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow } from '../../../services/sync';
import { Card, ListRow, Section } from '../../../shared/components';
import { SyncBadge } from '../../sync';
import { PaySheet } from './PaySheet';

function termsOf({ payType, earnsCommission, overtimeExempt }: Terms) {
  if (payType === 'hourly')
    return earnsCommission ? 'Hourly plus commission' : payTypeLabels.hourly;
  return `${payTypeLabels[payType]}, ${overtimeExempt ? 'exempt from' : 'with'} overtime`;
}

/** Latest first. */
const earlierPayOf = (wage: Wage) =>
  payHistoryOf(wage)
    .flatMap((pay, index, history) => {
      const next = history[index + 1]?.payStartsOn;
      return next && rateCentsOf(pay) > 0
        ? { pay, lastDay: addDays(next, -1) }
        : [];
    })
    .reverse();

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
          subtitle={
            termsOf(wage) +
            (wage.payStartsOn ? `, from ${formatDate(wage.payStartsOn)}` : '')
          }
          trailing={<SyncBadge entity={Wage} id={wage.id} />}
          onPress={() => setEditing(true)}
        />
        {earlierPayOf(wage).map(({ pay, lastDay }) => (
          <ListRow
            key={lastDay}
            icon="time-outline"
            tone="neutral"
            title={formatRate(pay)}
            subtitle={`${termsOf(pay)}, through ${formatDate(lastDay)}`}
          />
        ))}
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
