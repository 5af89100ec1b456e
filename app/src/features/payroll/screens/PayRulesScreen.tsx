import {
  CommissionRule,
  formatPeriod,
  isRuleFor,
  overtimeTermsOf,
  payFrequencyLabels,
  payPeriodAround,
  shopOf,
  weekdayName,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../services/sync';
import {
  Card,
  KeyValue,
  ListRow,
  Screen,
  Section,
} from '../../../shared/components';
import {
  CommissionSheet,
  type JobTypeRate,
} from '../components/CommissionSheet';
import { OvertimeSheet } from '../components/OvertimeSheet';

/** The shop's job types, and any that it has dropped but still has a rule for. */
function ratesOf(rows: Rows): JobTypeRate[] {
  const rules = rows.all(CommissionRule);
  const listed = shopOf(rows).jobTypes.map(jobType => ({
    jobType,
    rule: rules.find(isRuleFor(jobType)),
  }));
  const dropped = rules.filter(
    rule => !listed.some(type => type.rule === rule),
  );
  return [...listed, ...dropped.map(rule => ({ jobType: rule.jobType, rule }))];
}

export default function PayRulesScreen() {
  const today = useToday();
  const terms = useRows(rows => overtimeTermsOf(rows), []);
  const rates = useRows(rows => ratesOf(rows), []);
  const [editing, setEditing] = useState<JobTypeRate | 'overtime' | null>(null);
  const close = () => setEditing(null);

  return (
    <Screen
      title="Pay rules"
      subtitle="Changes never alter a final run"
      width="narrow"
    >
      <Section
        title="Overtime and pay periods"
        action={{
          label: 'Edit',
          accessibilityLabel: 'Edit overtime and pay periods',
          onPress: () => setEditing('overtime'),
        }}
      >
        <Card>
          <KeyValue label="Weekly limit" value={`${terms.weeklyHours} hours`} />
          <KeyValue
            label="Daily limit"
            value={terms.dailyHours ? `${terms.dailyHours} hours` : 'None'}
          />
          <KeyValue
            label="Overtime pays"
            value={`${terms.multiplier}× the rate`}
          />
          <KeyValue
            label="Workweek starts on"
            value={weekdayName(terms.weekStartsOn)}
          />
          <KeyValue
            label="People are paid"
            value={payFrequencyLabels[terms.payFrequency]}
          />
          <KeyValue
            label="This pay period"
            value={formatPeriod(payPeriodAround(today, terms), today)}
          />
        </Card>
      </Section>
      <Section
        title="Commission by job type"
        hint="On paid labor, for people whose pay includes commission"
      >
        <Card rows>
          {rates.map(({ jobType, rule }) => (
            <ListRow
              key={jobType}
              title={jobType}
              subtitle={
                rule
                  ? `Recalls ${rule.recallPct}% · helpers’ share ${rule.helperSharePct}%`
                  : 'No commission'
              }
              value={rule && `${rule.pct}%`}
              onPress={() => setEditing({ jobType, rule })}
            />
          ))}
        </Card>
      </Section>
      {editing === 'overtime' ? (
        <OvertimeSheet onClose={close} />
      ) : (
        editing && <CommissionSheet {...editing} onClose={close} />
      )}
    </Screen>
  );
}
