import {
  Appliance,
  applianceName,
  Customer,
  distinct,
  editDocument,
  factLine,
  formatDay,
  formatMoney,
  isPresent,
  Job,
  payerName,
  workHeadings,
  type Document,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../../services/session';
import { save, useRows, useShop, useToday } from '../../../../services/sync';
import {
  Card,
  ListRow,
  Section,
  SelectSheet,
} from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation';
import { CustomerPicker } from '../../../customers';
import { useEditing } from '../../hooks/useEditing';
import { termsInWords } from '../../words';
import { NoteSheet } from '../sheets/NoteSheet';
import { TermsSheet } from '../sheets/TermsSheet';

function factsOf(rows: Rows, document: Document) {
  const job = rows.find(Job, document.jobId);
  const appliance = rows.find(Appliance, job?.applianceId);
  const payersOfJob = distinct([job?.customerId, job?.billToId])
    .map(id => rows.find(Customer, id))
    .filter(isPresent);
  return {
    job,
    appliance: appliance && applianceName(appliance),
    payer: payerName(rows, document),
    payersOfJob: payersOfJob.map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  };
}

export function Details({ document }: { document: Document }) {
  const { id, kind, customerId, dueOn, depositCents, taxExempt, note } =
    document;
  const navigation = useAppNavigation();
  const today = useToday();
  const { termsDays } = useShop();
  const billsAnyone = useCan('seeAllInvoices');
  const { mayEdit, mark } = useEditing(document);
  const { job, appliance, payer, payersOfJob } = useRows(
    rows => factsOf(rows, document),
    [document],
  );
  const [sheet, setSheet] = useState<'payer' | 'terms' | 'note' | null>(null);

  const opener = (name: typeof sheet) =>
    mayEdit ? () => setSheet(name) : undefined;
  const onClose = () => setSheet(null);
  const billTo = (payerId: string) =>
    save(editDocument.with({ id, customerId: payerId, ...mark }));
  const undated = document.issuedOn ? 'On completion' : termsInWords(termsDays);
  const due =
    kind === 'invoice' && `Due: ${dueOn ? formatDay(dueOn, today) : undated}`;

  return (
    <Section title="Details">
      <Card rows>
        {(mayEdit || !!note) && (
          <ListRow
            icon="create-outline"
            title={workHeadings[kind]}
            subtitle={note || 'Add a few words for the customer'}
            onPress={opener('note')}
          />
        )}
        <ListRow
          icon="person-outline"
          title="Bill to"
          subtitle={payer}
          onPress={
            billsAnyone || payersOfJob.length > 1 ? opener('payer') : undefined
          }
        />
        <ListRow
          icon="calendar-outline"
          title="Terms"
          subtitle={factLine(
            due,
            depositCents
              ? `${formatMoney(depositCents)} deposit`
              : 'No deposit',
            taxExempt && 'Tax exempt',
          )}
          onPress={opener('terms')}
        />
        {job && (
          <ListRow
            icon="construct-outline"
            title="Job"
            subtitle={factLine(
              job.jobType,
              appliance,
              formatDay(job.date, today),
            )}
            onPress={() =>
              navigation.navigate('Job', { jobId: job.id }, { pop: true })
            }
          />
        )}
      </Card>
      {sheet === 'note' && <NoteSheet document={document} onClose={onClose} />}
      {sheet === 'terms' && (
        <TermsSheet document={document} onClose={onClose} />
      )}
      {sheet === 'payer' &&
        (billsAnyone ? (
          <CustomerPicker
            title="Who pays?"
            onPick={customer => billTo(customer.id)}
            onClose={onClose}
          />
        ) : (
          <SelectSheet
            label="Who pays?"
            options={payersOfJob}
            value={customerId}
            onChange={billTo}
            onClose={onClose}
          />
        ))}
    </Section>
  );
}
