import {
  CommissionRule,
  formatMoney,
  formatPeriod,
  grossPayOf,
  lacksRate,
  OvertimeRule,
  Payment,
  PayrollRun,
  Refund,
  TimeEntry,
  User,
  Wage,
  WarrantyClaim,
  type Entity,
  type Payroll,
  type Period,
} from '@pilotlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { payrollApi } from '../../../services/api/payroll.api';
import { flushOutbox, useRows, useToday } from '../../../services/sync';
import { confirm, notify } from '../../../shared/components';

const sources: Entity[] = [
  TimeEntry,
  Wage,
  User,
  OvertimeRule,
  CommissionRule,
  PayrollRun,
  Payment,
  Refund,
  WarrantyClaim,
];

export function usePayroll(period: Period) {
  const today = useToday();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: ['payroll', period],
    async queryFn({ signal }) {
      await flushOutbox();
      return payrollApi.preview(period, signal);
    },
    // Coming back from the timesheets or the rules asks again.
    enabled: isFocused,
    gcTime: 0,
  });

  // The server works the figures out, so ask again when what they rest on changes.
  const held = useRows(rows => sources.map(entity => rows.all(entity)), []);
  const askedWith = useRef(held);
  useEffect(() => {
    if (isFocused && askedWith.current !== held) void refetch();
    askedWith.current = held;
  }, [held, isFocused, refetch]);

  async function finalize({ lines }: Payroll) {
    const grossCents = grossPayOf(lines);
    const unrated = lines.filter(lacksRate).map(line => line.name);
    const sentences = [
      `Gross pay is ${formatMoney(grossCents)}.`,
      unrated.length > 0 &&
        `Hours with no pay set earn nothing: ${unrated.join(', ')}.`,
      period.to >= today && 'The period is not over yet.',
      'A final run never changes. Anything that arrives later goes on the next one.',
    ];
    const isSure = await confirm({
      title: `Finalize ${formatPeriod(period, today)}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Finalize payroll',
      icon: 'lock-closed-outline',
    });
    if (!isSure) return;
    try {
      await payrollApi.finalize(period, grossCents);
      notify('Payroll finalized');
    } finally {
      await refetch();
    }
  }

  return {
    payroll: error ? undefined : data,
    error,
    refresh: () => refetch(),
    finalize,
  };
}
