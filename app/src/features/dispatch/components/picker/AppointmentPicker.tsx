import {
  formatDate,
  formatLongDate,
  hoursOn,
  type Appointment,
  type Job,
  type Point,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useShop, useToday } from '../../../../services/sync';
import { Notice, Stack, Text } from '../../../../shared/components';
import { DayStrip } from '../DayStrip';
import { LaneGrid } from './LaneGrid';
import { Suggestions } from './Suggestions';

export interface PickerProps {
  value: Appointment | null;
  /** May be async. A failure is shown. */
  onChange: (appointment: Appointment) => unknown;
  /** Where the job is, so that suggestions can weigh the driving. */
  point?: Point | null;
  /** The job, when it is being moved. */
  job?: Job;
  /** The technician to prefer, having been there before. */
  knownTo?: string | null;
}

/** One tap gives a day, a window and a technician or none. */
export function AppointmentPicker(props: PickerProps) {
  const shop = useShop();
  const today = useToday();
  const given = props.value?.date ?? props.job?.date ?? today;
  const [browsed, setBrowsed] = useState({ date: given, from: given });
  if (browsed.from !== given) setBrowsed({ date: given, from: given });
  const date = browsed.date < today ? today : browsed.date;

  return (
    <Stack gap="lg">
      <Suggestions {...props} />
      <Stack gap="sm">
        <Text variant="label" tone="muted">
          {formatLongDate(date)}
        </Text>
        <DayStrip
          date={date}
          today={today}
          min={today}
          onChange={day => setBrowsed({ date: day, from: given })}
        />
        {!hoursOn(shop, date) && (
          <Notice
            tone="neutral"
            icon="moon-outline"
            message={`The shop is closed on ${formatDate(date, 'dddd')}s.`}
          />
        )}
        <LaneGrid date={date} value={props.value} onChange={props.onChange} />
      </Stack>
    </Stack>
  );
}
