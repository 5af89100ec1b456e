import * as z from 'zod';
import { defineEntity, field, onlyWith, type RowOf, type Rows } from '../core';
import { Customer } from '../customers';
import { msPerDay } from '../dates';
import { Job } from '../jobs';
import { formatPhone } from '../phones';

export const leadFields = {
  callerName: field.orBlank(field.label),
  problem: field.orBlank(field.text),
  address: field.orBlank(field.line),
  status: z.enum(['Open', 'Converted', 'Dismissed']),
};

/** Someone whose call was missed, until they have a job or turn out to need none. */
export const Lead = defineEntity({
  name: 'lead',
  noun: 'lead',
  schema: z.object({
    id: field.id,
    fromPhone: field.name,
    afterHours: z.boolean(),
    ...leadFields,
    jobId: field.id.nullable(),
    customerId: field.id.nullable(),
    /** The texts that passed while it was open. */
    messages: z.array(
      z.object({
        from: z.enum(['caller', 'shop']),
        body: z.string(),
        at: field.instant,
      }),
    ),
    /** The caller's texts are being read as answers to the automatic questions. */
    capturing: z.boolean(),
    /** The last call that was acted on. */
    calledAt: field.instant,
    createdAt: field.instant,
    updatedAt: field.instant,
  }),
  links: { jobId: Job, customerId: Customer },
  reach: onlyWith('answerLeads'),
  settledOn: lead => (lead.status === 'Open' ? null : lead.updatedAt),
});
export type Lead = RowOf<typeof Lead>;

export const leadStatusLabels: Record<Lead['status'], string> = {
  Open: 'Open',
  Converted: 'Booked',
  Dismissed: 'Dismissed',
};

const overdueAfterMs = msPerDay;

export const isLeadOverdue = (lead: Lead, now: string) =>
  lead.status === 'Open' &&
  Date.parse(now) - Date.parse(lead.createdAt) > overdueAfterMs;

export const openLeadOf = (rows: Rows, phone: string) =>
  rows.where(Lead, 'fromPhone', phone).find(lead => lead.status === 'Open');

export const callerOf = (rows: Rows, lead: Lead): string =>
  rows.find(Customer, lead.customerId)?.name ??
  lead.callerName ??
  formatPhone(lead.fromPhone);

export const blankLead = (id: string, fromPhone: string, at: string): Lead => ({
  id,
  fromPhone,
  afterHours: false,
  callerName: null,
  problem: null,
  address: null,
  status: 'Open',
  jobId: null,
  customerId: null,
  messages: [],
  capturing: false,
  calledAt: at,
  createdAt: at,
  updatedAt: at,
});
