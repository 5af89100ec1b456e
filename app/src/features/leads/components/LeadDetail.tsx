import {
  callerOf,
  conversationWith,
  Customer,
  editLead,
  formatPhone,
  Job,
  Lead,
  textsOf,
} from '@pilotlight/domain';
import { useState } from 'react';
import { save, useRow, useRows } from '../../../services/sync';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  notify,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../shared/components';
import { useAppNavigation, useRecordOpener } from '../../../shared/navigation';
import { AcceptLeadSheet } from './AcceptLeadSheet';
import { Bubble } from './Bubble';
import { CallButton } from './CallButton';
import { LeadBadges } from './LeadCard';

const mostTextsShown = 12;

export function LeadDetail({ id }: { id: string }) {
  const lead = useRow(Lead, id);
  if (lead) return <Detail lead={lead} />;
  return (
    <Screen title="Lead">
      <EmptyState
        icon="call-outline"
        tone="neutral"
        title="This lead is not on this device"
        message="It has not synced yet, or was closed long ago."
      />
    </Screen>
  );
}

function Detail({ lead }: { lead: Lead }) {
  const navigation = useAppNavigation();
  const openerOf = useRecordOpener();
  const [accepting, setAccepting] = useState(false);
  const { caller, customer, conversation, texts } = useRows(
    rows => {
      const found = conversationWith(rows, lead.fromPhone);
      return {
        caller: callerOf(rows, lead),
        customer: rows.find(Customer, lead.customerId),
        conversation: found,
        texts: found ? textsOf(rows, found.id).slice(-mostTextsShown) : [],
      };
    },
    [lead],
  );
  const phone = formatPhone(lead.fromPhone);
  const openCustomer = customer && openerOf(Customer, customer.id);

  return (
    <Screen
      title={caller}
      subtitle={caller === phone ? null : phone}
      actions={
        <>
          {openCustomer && (
            <IconButton
              icon="person-outline"
              label="Open customer"
              onPress={openCustomer}
            />
          )}
          <CallButton phone={lead.fromPhone} />
        </>
      }
      footer={<NextStep lead={lead} onAccept={() => setAccepting(true)} />}
    >
      <Card>
        <LeadBadges lead={lead} />
        <Answer label="Problem" value={lead.problem} />
        <Answer label="Address" value={lead.address} />
      </Card>
      {conversation && (
        <Section
          title="Calls and texts"
          action={{
            label: 'Reply',
            icon: 'chatbubble-outline',
            onPress: () =>
              navigation.navigate('Conversation', { id: conversation.id }),
          }}
        >
          {texts.map(text => (
            <Bubble key={text.id} text={text} />
          ))}
        </Section>
      )}
      {accepting && (
        <AcceptLeadSheet lead={lead} onClose={() => setAccepting(false)} />
      )}
    </Screen>
  );
}

function Answer({ label, value }: { label: string; value: string | null }) {
  return (
    <Stack gap="xxs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable tone={value ? 'default' : 'muted'}>
        {value ?? 'Not given'}
      </Text>
    </Stack>
  );
}

function NextStep({
  lead: { id, status, jobId },
  onAccept,
}: {
  lead: Lead;
  onAccept: () => void;
}) {
  const job = useRow(Job, jobId);
  const openerOf = useRecordOpener();
  const openJob = job && openerOf(Job, job.id);
  const reopen = () => save(editLead.with({ id, status: 'Open' }));

  async function dismiss() {
    await save(editLead.with({ id, status: 'Dismissed' }));
    notify('Lead dismissed.', { label: 'Undo', onPress: reopen });
  }

  if (openJob)
    return (
      <Button label="Open job" icon="construct-outline" onPress={openJob} />
    );
  if (jobId)
    return (
      <Text tone="muted" align="center">
        The office has this job on the board.
      </Text>
    );
  if (status === 'Dismissed')
    return <Button variant="secondary" label="Reopen" onPress={reopen} />;
  return (
    <Row>
      <Button variant="secondary" label="Dismiss" onPress={dismiss} />
      <Button grow label="Accept" onPress={onAccept} />
    </Row>
  );
}
