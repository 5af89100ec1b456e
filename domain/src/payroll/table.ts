import { plainAmount } from '../amounts';
import type { Period } from '../dates';
import type { Payroll } from './payroll';

const amounts = [
  ['Regular pay', 'regularCents'],
  ['Overtime pay', 'overtimeCents'],
  ['Commission', 'commissionCents'],
  ['Overtime on commission', 'commissionOvertimeCents'],
  ['Back pay', 'backPayCents'],
  ['Gross pay', 'grossCents'],
] as const;

export const payrollFileName = ({ from, to }: Period) =>
  `payroll-${from}-to-${to}.csv`;

export const payrollTable = ({ from, to, status, lines }: Payroll) => [
  [
    'Name',
    'From',
    'To',
    'Status',
    'Regular hours',
    'Overtime hours',
    ...amounts.map(([heading]) => heading),
  ],
  ...lines.map(line => [
    line.name,
    from,
    to,
    status,
    line.regularHours,
    line.overtimeHours,
    ...amounts.map(([, name]) => plainAmount(line[name])),
  ]),
];
