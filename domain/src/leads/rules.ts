import * as z from 'zod';
import { mobileNumber } from '../addons';
import { removeAlerts } from '../alerts';
import {
  conflict,
  defineRule,
  demand,
  distinct,
  field,
  perform,
  whenChanged,
  type Change,
} from '../core';
import { Customer } from '../customers';
import { editJob, Job, jobFields, type Appointment } from '../jobs';
import { formatPhone } from '../phones';
import { Conversation, conversationWith, TextMessage } from '../texts';
import { convertLead } from './convert';
import { blankLead, callerOf, Lead, leadFields, openLeadOf } from './lead';

const mostMessagesKept = 30;

function demandNoOpenLead(change: Change, phone: string) {
  if (openLeadOf(change, phone))
    throw conflict(`${formatPhone(phone)} already has an open lead.`);
}

export const newLeadInput = z.object({
  fromPhone: mobileNumber,
  callerName: leadFields.callerName.default(null),
  problem: leadFields.problem.default(null),
  address: leadFields.address.default(null),
  afterHours: z.boolean().default(false),
});

/** For a voicemail, or a call that no phone line reported. */
export const addLead = defineRule({
  entity: Lead,
  op: 'create',
  needs: 'answerLeads',
  input: newLeadInput.extend({ id: field.id }),
  describe: ({ fromPhone }) => `New lead ${formatPhone(fromPhone)}`,
  apply(change, input) {
    demandNoOpenLead(change, input.fromPhone);
    const customerId =
      conversationWith(change, input.fromPhone)?.customerId ?? null;
    change.insert(Lead, {
      ...blankLead(input.id, input.fromPhone, change.at),
      ...input,
      customerId,
    });
  },
});

/** Someone was first. A time that was promised to the caller must not vanish without a word. */
function acceptAgain(change: Change, job: Job, wanted: Partial<Appointment>) {
  const differs = (['techId', 'date', 'window'] as const).some(
    name => name in wanted && wanted[name] !== job[name],
  );
  if (!differs) return;
  if (job.status !== 'Requested')
    throw conflict(
      'Someone else has already booked this lead, for another time.',
    );
  perform(change, editJob, { id: job.id, ...wanted });
}

const verbs = {
  Open: 'Reopened',
  Converted: 'Accepted',
  Dismissed: 'Dismissed',
};

export const editLead = defineRule({
  entity: Lead,
  op: 'update',
  needs: 'answerLeads',
  input: field.changesTo({
    ...leadFields,
    techId: jobFields.techId,
    date: jobFields.date,
    window: jobFields.window,
  }),
  // What a person heard on the phone outranks what was read out of a later text.
  neverMerged: [
    'status',
    'callerName',
    'problem',
    'address',
    'techId',
    'date',
    'window',
  ],
  describe({ id, status }, rows) {
    const lead = rows.find(Lead, id);
    return `${status ? verbs[status] : 'Changed'} the lead from ${lead ? callerOf(rows, lead) : 'a caller'}`;
  },
  apply(change, { id, status, callerName, problem, address, ...appointment }) {
    if (Object.keys(appointment).length > 0) demand(change.actor, 'dispatch');
    const before = change.get(Lead, id);
    if (before.jobId) {
      if (status === 'Converted')
        acceptAgain(change, change.get(Job, before.jobId), appointment);
      return;
    }
    if (status === 'Open' && before.status !== 'Open')
      demandNoOpenLead(change, before.fromPhone);
    const lead = change.patch(Lead, id, {
      callerName,
      problem,
      address,
      capturing: false,
    });
    if (status === 'Converted') convertLead(change, lead, appointment);
    else change.patch(Lead, id, { status });
  },
});

export const leadsKeepTheirTexts = whenChanged(
  TextMessage,
  (change, before, text) => {
    if (before || !text || text.status === 'missedCall') return;
    const lead = openLeadOf(
      change,
      change.get(Conversation, text.conversationId).phone,
    );
    if (!lead) return;
    const from = text.status === 'received' ? 'caller' : 'shop';
    change.patch(Lead, lead.id, {
      messages: [
        ...lead.messages,
        { from, body: text.body, at: text.at } as const,
      ].slice(0, mostMessagesKept),
      // Once a person has joined in, the automatic questions stop.
      capturing: lead.capturing && !text.authorId,
    });
  },
);

export const leadsLeaveWithTheirCustomer = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || (after && !after.erased)) return;
    const erasedPhones = after ? before.phones : [];
    const leads = [
      ...change.where(Lead, 'customerId', before.id),
      ...erasedPhones.flatMap(phone => change.where(Lead, 'fromPhone', phone)),
    ];
    for (const id of distinct(leads.map(lead => lead.id))) {
      change.remove(Lead, id);
      removeAlerts(change, 'recordId', id);
    }
  },
);
