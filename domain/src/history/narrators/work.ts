import {
  Address,
  Appliance,
  applianceName,
  Customer,
  customerName,
} from '../../customers';
import { DayOff } from '../../dispatch';
import { Job, JobNote, jobStatusLabels, jobTitle } from '../../jobs';
import { Lead } from '../../leads';
import { personName } from '../../people';
import { formatPhone } from '../../phones';
import { narrate, type Narrator } from '../narrator';

const leadDeeds = {
  Open: 'reopened',
  Converted: 'accepted',
  Dismissed: 'dismissed',
};

export const workNarrators: Narrator[] = [
  narrate(Job, {
    kind: 'jobs',
    name: (job, rows) => jobTitle(rows, job.id),
    deed({ action, before, after, name }) {
      if (action === 'added') return `booked ${name}`;
      if (after.date || after.window) return `moved ${name}`;
      if (after.techId)
        return `${before.techId ? 'reassigned' : 'assigned'} ${name}`;
      if (after.status === 'Canceled') return `canceled ${name}`;
      return (
        after.status && `marked ${name} “${jobStatusLabels[after.status]}”`
      );
    },
    untold: ['routeOrder', 'photos', 'billing', 'formerCrew', 'deviceSeq'],
    essentials: ['date', 'window', 'techId', 'problem'],
    labels: {
      techId: 'Technician',
      isRecall: 'Recall',
      recallOfJobId: 'Recall of',
    },
    spell: ({ status, techId }) => ({
      status: status && jobStatusLabels[status],
      techId: techId === null && 'Unassigned',
    }),
  }),
  narrate(JobNote, {
    kind: 'jobs',
    name: ({ jobId }, rows) => `a note on ${jobTitle(rows, jobId)}`,
    essentials: ['text'],
    labels: { text: 'Note' },
  }),
  narrate(Lead, {
    kind: 'jobs',
    name: ({ fromPhone }) => `the lead from ${formatPhone(fromPhone)}`,
    deed: ({ after: { status }, name }) =>
      status && `${leadDeeds[status]} ${name}`,
    isDerived: ({ userId }) => !userId,
    untold: ['status', 'messages', 'capturing', 'customerId'],
  }),
  narrate(DayOff, {
    kind: 'jobs',
    name: ({ userId }, rows) => `time off for ${personName(rows, userId)}`,
    essentials: ['date', 'window'],
  }),
  narrate(Customer, {
    kind: 'customers',
    name: customer => customer.name,
    deed({ action, after, name }) {
      if (action === 'removed') return `deleted ${name}`;
      if (after.erased) return 'erased a customer’s details';
      return after.archived ? `archived ${name}` : `changed ${name}’s details`;
    },
    untold: ['erased'],
    essentials: [],
  }),
  narrate(Address, {
    kind: 'customers',
    name: ({ customerId }, rows) =>
      `${customerName(rows, customerId)}’s address`,
    shortName: address => address.line,
    labels: { line: 'Address', lat: 'Latitude', lng: 'Longitude' },
  }),
  narrate(Appliance, {
    kind: 'customers',
    name: (appliance, rows) =>
      `${customerName(rows, appliance.customerId)}’s ${applianceName(appliance)}`,
    shortName: applianceName,
  }),
];
