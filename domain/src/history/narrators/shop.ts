import {
  permissions,
  permissionTable,
  roleLabels,
  unusualPermissions,
} from '../../access';
import { Connection, serviceNouns } from '../../addons';
import { formatSpan, weekdayName } from '../../dates';
import { HandIn, payTypeLabels, personName, User, Wage } from '../../people';
import { hoursOf, Shop } from '../../shop';
import { countOf } from '../../words';
import type { Particular } from '../entry';
import { narrate, type Happening, type Narrator } from '../narrator';

function flippedSwitches({
  action,
  before,
  after,
  row,
}: Happening<User>): Particular[] {
  const [was, is] = [before.permissions, after.permissions];
  if (!is) return [];
  const flipped =
    action === 'changed' && was
      ? permissions.filter(one => was.includes(one) !== is.includes(one))
      : unusualPermissions(row);
  return flipped.map(one => ({
    label: permissionTable[one].label,
    from: was && (was.includes(one) ? 'On' : 'Off'),
    to: is.includes(one) ? 'On' : 'Off',
  }));
}

function changedHours({ before, after, row }: Happening<Shop>): Particular[] {
  if (!before.hoursJson || !after.hoursJson) return [];
  const [was = [], is = []] = [before, after].map(values =>
    hoursOf({ ...row, ...values }).map(span =>
      span ? formatSpan(span) : 'Closed',
    ),
  );
  return is
    .map((to, weekday) => ({
      label: `${weekdayName(weekday)} hours`,
      from: was[weekday],
      to,
    }))
    .filter(({ from, to }) => from !== to);
}

export const shopNarrators: Narrator[] = [
  narrate(User, {
    kind: 'people',
    name: user => user.name,
    deed({ action, after, name }) {
      if (action !== 'changed') return undefined;
      if (after.email === null) return `deleted ${name}’s account`;
      if (after.active !== undefined)
        return `${after.active ? 'reactivated' : 'deactivated'} ${name}`;
      if (after.role) return `changed ${name}’s role`;
      return `changed ${name}’s ${after.permissions ? 'permissions' : 'details'}`;
    },
    untold: [
      'permissions',
      'active',
      'deactivatedOn',
      'accessVersion',
      'revokedAt',
    ],
    essentials: ['role'],
    labels: { capacityAM: 'AM capacity', capacityPM: 'PM capacity' },
    spell: ({ role }) => ({ role: role && roleLabels[role] }),
    particulars: flippedSwitches,
  }),
  narrate(Wage, {
    kind: 'pay',
    name: ({ id }, rows) => `${personName(rows, id)}’s pay`,
    untold: ['earlierPay'],
    labels: { salaryCents: 'Yearly salary', payStartsOn: 'Starts on' },
    spell: ({ payType }) => ({ payType: payType && payTypeLabels[payType] }),
  }),
  narrate(HandIn, {
    kind: 'people',
    name: ({ itemCount, userId }, rows) =>
      `${countOf(itemCount, 'change')} handed in by ${personName(rows, userId)}`,
    deed: ({ row, name }) => `${row.status} ${name}`,
    untold: ['status', 'decidedAt'],
  }),
  narrate(Shop, {
    kind: 'settings',
    name: () => 'the shop’s settings',
    untold: ['hoursJson'],
    labels: {
      timezone: 'Time zone',
      lat: 'Latitude',
      lng: 'Longitude',
      windows: 'Arrival windows',
      bookingSlug: 'Booking link',
      bookingOpen: 'Online booking',
      addOns: 'Add-ons',
      termsDays: 'Days to pay',
    },
    spell: ({ windows }) => ({
      windows:
        windows && `${formatSpan(windows.AM)} and ${formatSpan(windows.PM)}`,
    }),
    particulars: changedHours,
  }),
  narrate(Connection, {
    kind: 'settings',
    name: ({ service }) => `the ${serviceNouns[service]}`,
    deed: ({ action, name }) =>
      `${action === 'removed' ? 'disconnected' : 'set up'} ${name}`,
    isDerived: ({ action, userId }) => action === 'changed' && !userId,
    untold: ['status', 'problem', 'since'],
    essentials: [],
  }),
];
