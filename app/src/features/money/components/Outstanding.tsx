import { countOf, formatMoney, receivablesOf } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../services/sync';
import {
  Card,
  ListRow,
  LongCard,
  Section,
  Sheet,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { DocumentRow } from '../../invoices';

const counted = ({ length }: readonly unknown[]) => countOf(length, 'invoice');

/** What customers owe as of now, whichever day's takings are shown. */
export function Outstanding() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { ages, ...all } = useRows(rows => receivablesOf(rows, today), [today]);
  const whole = { ...all, label: 'Owed to you' };
  const [openLabel, setOpenLabel] = useState<string>();
  const opened = [whole, ...ages].find(({ label }) => label === openLabel);

  return (
    <Section title="Outstanding" hint="As of now">
      <Card rows>
        <ListRow
          icon="hourglass-outline"
          title={whole.label}
          subtitle={
            whole.cents > 0
              ? counted(whole.invoices)
              : 'No invoice is waiting to be paid'
          }
          value={formatMoney(whole.cents)}
          onPress={
            whole.cents > 0 ? () => setOpenLabel(whole.label) : undefined
          }
        />
        {ages
          .filter(age => age.cents > 0)
          .map(({ label, isOverdue, invoices, cents }) => (
            <ListRow
              key={label}
              icon={isOverdue ? 'alarm-outline' : 'calendar-outline'}
              tone={isOverdue ? 'warning' : 'neutral'}
              title={label}
              subtitle={counted(invoices)}
              value={formatMoney(cents)}
              onPress={() => setOpenLabel(label)}
            />
          ))}
      </Card>
      {opened && (
        <Sheet
          title={opened.label}
          subtitle={`${formatMoney(opened.cents)} on ${counted(opened.invoices)}`}
          onClose={() => setOpenLabel(undefined)}
        >
          <LongCard
            items={opened.invoices}
            renderItem={invoice => (
              <DocumentRow
                namesPayer
                document={invoice}
                onPress={() =>
                  navigation.navigate('Document', { documentId: invoice.id })
                }
              />
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}
