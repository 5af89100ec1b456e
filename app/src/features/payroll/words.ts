import {
  formatMoney,
  isOnCommission,
  type PayLine,
  type Wage,
} from '@pilotlight/domain';

export const hoursInWords = (hours: number) => `${Number(hours.toFixed(2))} h`;

const rateOf = (wage: Wage) =>
  wage.payType === 'hourly' ? wage.hourlyRateCents : wage.salaryCents;

export const wageInWords = (wage: Wage) =>
  `${formatMoney(rateOf(wage))} ${wage.payType === 'hourly' ? 'an hour' : 'a year'}${isOnCommission(wage) ? ', plus commission' : ''}`;

export const lacksRate = (line: PayLine) =>
  line.regularHours > 0 && rateOf(line.wage) === 0;

export const lineInWords = (line: PayLine) =>
  [
    line.wage.payType !== 'hourly' && 'Salary',
    line.regularHours > 0 && `${hoursInWords(line.regularHours)} regular`,
    line.overtimeHours > 0 && `${hoursInWords(line.overtimeHours)} overtime`,
    line.commissionCents !== 0 &&
      `${formatMoney(line.commissionCents)} commission`,
  ]
    .filter(Boolean)
    .join('\n') || 'No hours';
