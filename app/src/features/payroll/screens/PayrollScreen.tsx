import {
  addDays,
  formatMoney,
  formatPeriod,
  isInPeriod,
  overtimeTermsOf,
  payPeriodAround,
  periodInput,
  sumOf,
  type PayLine,
  type Period,
} from '@pilotlight/domain';
import { useState } from 'react';
import { payrollApi } from '../../../services/api/payroll.api';
import { useRows, useToday } from '../../../services/sync';
import {
  Button,
  DayStepper,
  ErrorState,
  HeroHeader,
  IconButton,
  Row,
  Screen,
  Section,
  Skeleton,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { DaysSheet } from '../components/DaysSheet';
import { PayLines } from '../components/PayLines';
import { RunNotice } from '../components/RunNotice';
import { SkippedDaysNotice } from '../components/SkippedDaysNotice';
import { usePayroll } from '../hooks/usePayroll';
import { hoursInWords } from '../words';

export default function PayrollScreen({
  route,
  navigation,
}: ScreenProps<'Payroll'>) {
  const today = useToday();
  const terms = useRows(rows => overtimeTermsOf(rows), []);
  const period =
    periodInput.safeParse(route.params).data ?? payPeriodAround(today, terms);
  const show = (days: Period) => navigation.setParams(days);
  const [isChoosing, setChoosing] = useState(false);
  const { payroll, error, refresh, finalize } = usePayroll(period);

  const total = (
    label: string,
    amount: (line: PayLine) => number,
    spell: (sum: number) => string,
  ) => ({
    label,
    value: payroll ? spell(sumOf(payroll.lines, amount)) : '—',
  });

  return (
    <Screen
      title="Payroll"
      width="narrow"
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Choose days"
            onPress={() => setChoosing(true)}
          />
          <IconButton
            icon="settings-outline"
            label="Pay rules"
            onPress={() => navigation.navigate('PayRules')}
          />
        </>
      }
      hero={
        <HeroHeader
          headline={total('Gross pay', line => line.grossCents, formatMoney)}
          figures={[
            total('Regular', line => line.regularHours, hoursInWords),
            total('Overtime', line => line.overtimeHours, hoursInWords),
            total('Commission', line => line.commissionCents, formatMoney),
          ]}
        >
          <DayStepper
            day={isInPeriod(today, period) ? today : period.from}
            today={today}
            onChange={day => show(payPeriodAround(day, terms))}
            period={{
              name: 'pay period',
              label: formatPeriod(period, today),
              step: (_, by) => addDays(by < 0 ? period.from : period.to, by),
            }}
          />
        </HeroHeader>
      }
      footer={
        payroll && (
          <Row>
            <Button
              grow
              variant="secondary"
              label="Download CSV"
              onPress={() => payrollApi.download(period)}
            />
            {payroll.status === 'Draft' && (
              <Button
                grow
                label="Finalize"
                disabled={payroll.blockers.length > 0}
                onPress={() => finalize(payroll)}
              />
            )}
          </Row>
        )
      }
    >
      {error && <ErrorState error={error} onRetry={refresh} />}
      {!payroll && !error && <Skeleton />}
      {payroll && (
        <>
          <SkippedDaysNotice
            period={period}
            onOpen={day => show(payPeriodAround(day, terms))}
          />
          <RunNotice payroll={payroll} onPeriod={show} />
          <Section title="People" hint="Before taxes and withholding">
            <PayLines payroll={payroll} />
          </Section>
        </>
      )}
      {isChoosing && (
        <DaysSheet
          period={period}
          onChoose={show}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
