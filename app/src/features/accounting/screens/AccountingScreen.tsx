import {
  accountingReports,
  addMonths,
  monthAround,
  periodInput,
  type AccountingReport,
  type Period,
} from '@pilotlight/domain';
import { useState } from 'react';
import { accountingApi } from '../../../services/api/accounting.api';
import { flushOutbox, useOnline, useToday } from '../../../services/sync';
import {
  Card,
  ChoiceChips,
  Columns,
  DateInput,
  IconButton,
  ListRow,
  OfflineNotice,
  optionsOf,
  Screen,
  Section,
  type IconName,
} from '../../../shared/components';

const listings: Record<
  AccountingReport,
  { title: string; subtitle: string; icon: IconName }
> = {
  invoices: {
    title: 'Invoices',
    subtitle: 'Sales by category, tax and balance',
    icon: 'receipt-outline',
  },
  payments: {
    title: 'Payments',
    subtitle: 'With refunds and bounced checks',
    icon: 'cash-outline',
  },
  'daily-totals': {
    title: 'Daily totals',
    subtitle: 'Sales, tax and takings for each day',
    icon: 'stats-chart-outline',
  },
};

function usualPeriods(today: string): Record<string, Period> {
  const yearOf = (day: string) => ({
    from: `${day.slice(0, 4)}-01-01`,
    to: `${day.slice(0, 4)}-12-31`,
  });
  return {
    'This month': monthAround(today),
    'Last month': monthAround(addMonths(today, -1)),
    'This year': yearOf(today),
    'Last year': yearOf(addMonths(today, -12)),
  };
}

export default function AccountingScreen() {
  const today = useToday();
  const online = useOnline();
  const usual = usualPeriods(today);
  const [period, setPeriod] = useState(monthAround(today));
  const problem = periodInput.safeParse(period).error?.issues[0]?.message;

  async function download(report: AccountingReport) {
    await flushOutbox();
    await accountingApi.download(report, period);
  }

  return (
    <Screen title="Accounting" width="narrow">
      {!online && (
        <OfflineNotice message="These files come from the server, so they need signal." />
      )}
      <Card gap="lg">
        <ChoiceChips
          label="Period"
          options={optionsOf(Object.keys(usual))}
          value={
            Object.entries(usual).find(
              ([, { from, to }]) => from === period.from && to === period.to,
            )?.[0]
          }
          onChange={label => setPeriod(usual[label] ?? period)}
        />
        <Columns minWidth={220}>
          <DateInput
            label="From"
            value={period.from}
            onChange={from => setPeriod({ ...period, from })}
          />
          <DateInput
            label="To"
            value={period.to}
            error={problem}
            onChange={to => setPeriod({ ...period, to })}
          />
        </Columns>
      </Card>
      <Section title="Download as CSV">
        <Card rows>
          {accountingReports.map(report => (
            <ListRow
              key={report}
              {...listings[report]}
              actions={
                <IconButton
                  filled
                  icon="download-outline"
                  label={`Download ${listings[report].title.toLowerCase()}`}
                  disabled={!online || !!problem}
                  onPress={() => download(report)}
                />
              }
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
