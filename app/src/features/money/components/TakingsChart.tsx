import {
  formatDate,
  formatMoney,
  takingsByDay,
  takingsPeriodAround,
  tallyOf,
  type TakingsSpan,
} from '@pilotlight/domain';
import { useToday } from '../../../services/sync';
import {
  AmountRow,
  ColumnChart,
  Card,
  PillSwitch,
  type Option,
} from '../../../shared/components';
import { useTakings } from '../hooks/useTakings';
import { periodName } from './PeriodStepper';

interface Props {
  day: string;
  span: TakingsSpan;
  onSpan: (span: TakingsSpan) => void;
  onDay: (day: string) => void;
}

const spans: Option<TakingsSpan>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

/** A single day is drawn among the others of its week. */
export function TakingsChart({ day, span, onSpan, onDay }: Props) {
  const today = useToday();
  const drawn = span === 'month' ? 'month' : 'week';
  const period = takingsPeriodAround(day, drawn);
  const { takings } = useTakings(period);

  return (
    <Card>
      <PillSwitch
        label="Period"
        options={spans}
        value={span}
        onChange={onSpan}
      />
      {takings && (
        <ColumnChart
          label="Takings by day"
          height={104}
          formatValue={formatMoney}
          selectedKey={span === 'day' ? day : undefined}
          onSelect={picked => {
            onSpan('day');
            onDay(picked > today ? today : picked);
          }}
          bars={takingsByDay(takings, period).map(bar => ({
            key: bar.day,
            label: formatDate(bar.day, drawn === 'week' ? 'ddd' : 'D'),
            value: bar.cents,
            description: `${formatDate(bar.day, 'ddd, MMMM D')}, ${formatMoney(bar.cents)}`,
          }))}
        />
      )}
      {takings && (
        <AmountRow
          label={periodName(day, drawn, today)}
          cents={tallyOf(takings).cents}
        />
      )}
    </Card>
  );
}
