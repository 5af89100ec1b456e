import {
  formatMoney,
  formatRate,
  isOnCommission,
  type Pay,
  type PayLine,
} from '@pilotlight/domain';

export const hoursInWords = (hours: number) => `${Number(hours.toFixed(2))} h`;

export const wageInWords = (wage: Pay) =>
  `${formatRate(wage)}${isOnCommission(wage) ? ', plus commission' : ''}`;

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
