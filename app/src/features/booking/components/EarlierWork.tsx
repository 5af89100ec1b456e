import {
  formatAppointment,
  guaranteeOn,
  isFinished,
  Job,
  jobStatusLabels,
  workingSetDays,
} from '@pilotlight/domain';
import { useWatch } from 'react-hook-form';
import {
  recordsOf,
  useOlderRecords,
  useRows,
  useShop,
  useToday,
} from '../../../services/sync';
import { Checkbox, Notice, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { describeGuarantee } from '../../customers';
import type { BookingForm } from '../hooks/useBookingForm';

/** Notices that the appliance already has a job, or is back within the guarantee. */
export function EarlierWork({
  booking,
  applianceId,
}: {
  booking: BookingForm;
  applianceId: string;
}) {
  const navigation = useAppNavigation();
  const shop = useShop();
  const today = useToday();
  const recallOfJobId = useWatch({
    control: booking.form.control,
    name: 'recallOfJobId',
  });
  const older = useOlderRecords(
    shop.guaranteeDays > workingSetDays
      ? recordsOf(Job, 'applianceId', applianceId)
      : null,
  );
  const guarantee = useRows(
    rows => guaranteeOn(rows, applianceId, today),
    [applianceId, today],
  );
  const openJob = useRows(
    rows =>
      rows.where(Job, 'applianceId', applianceId).find(job => !isFinished(job)),
    [applianceId],
  );

  return (
    <>
      {openJob && (
        <Notice
          tone="info"
          title="It already has a job"
          message={`${jobStatusLabels[openJob.status]} · ${formatAppointment(openJob, shop, today)}`}
          action={{
            label: 'Open it',
            onPress: () => navigation.navigate('Job', { jobId: openJob.id }),
          }}
        />
      )}
      {!!(guarantee || recallOfJobId) && (
        <Notice
          tone="warning"
          icon="repeat"
          title="This may be a recall"
          message={guarantee && describeGuarantee(guarantee, today)}
        >
          <Checkbox
            label="Book as a recall"
            value={!!recallOfJobId}
            onChange={on =>
              booking.answer({
                recallOfJobId: (on && guarantee?.job.id) || null,
              })
            }
          />
        </Notice>
      )}
      {!guarantee && older.status === 'unavailable' && (
        <Text variant="caption" tone="muted">
          With no connection, only the last {workingSetDays} days are checked
          for a recall.
        </Text>
      )}
    </>
  );
}
