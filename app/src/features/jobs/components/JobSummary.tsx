import {
  awaitsInvoice,
  Customer,
  isFinished,
  isPresent,
  Job,
  mayWorkOn,
  User,
} from '@pilotlight/domain';
import { useCan, usePerson } from '../../../services/session';
import { useRows } from '../../../services/sync';
import {
  Avatar,
  Badge,
  Card,
  IconButton,
  JobStatusBadge,
  ListRow,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../shared/components';
import { PartsNotice } from '../../parts';
import { SyncBadge } from '../../sync';
import type { JobSheet } from '../hooks/useJobSteps';

const sourceLabels = {
  office: null,
  booking: 'Booked online',
  missedCall: 'Missed call',
};

/** Why the job stands still, if it does. */
function holdUpOf(job: Job) {
  if (job.status === 'Canceled') {
    return job.cancelReason && `Canceled: ${job.cancelReason}`;
  }
  if (job.status === 'Requested' && job.techId) {
    return 'Nobody was home. This job is waiting for a new time.';
  }
  return null;
}

export function JobSummary({
  job,
  onOpen,
}: {
  job: Job;
  onOpen: (sheet: JobSheet) => void;
}) {
  const mayEdit = mayWorkOn(usePerson(), job);
  const dispatches = useCan('dispatch');
  const { tech, helpers, payer } = useRows(
    rows => ({
      tech: rows.find(User, job.techId),
      helpers: job.helperIds
        .map(id => rows.find(User, id)?.name)
        .filter(isPresent),
      payer: rows.find(Customer, job.billToId),
    }),
    [job],
  );
  const source = sourceLabels[job.source];
  const holdUp = holdUpOf(job);

  return (
    <Card rows accessibilityLabel="Summary">
      <Stack padding="lg">
        <Row wrap gap="xs">
          <JobStatusBadge status={job.status} />
          {job.isRecall && (
            <Badge label="Recall" tone="warning" icon="repeat" />
          )}
          {job.noCharge && <Badge label="No charge" />}
          {awaitsInvoice(job) && <Badge label="Not invoiced" tone="warning" />}
          {source && <Badge label={source} />}
          <SyncBadge entity={Job} id={job.id} />
        </Row>
        <Row>
          <Stack grow gap="xxs">
            <Text variant="caption" tone="muted">
              Problem
            </Text>
            <Text
              selectable
              variant="heading"
              tone={job.problem ? 'default' : 'muted'}
            >
              {job.problem || 'Not described yet'}
            </Text>
          </Stack>
          {mayEdit && (
            <IconButton
              filled
              icon="create-outline"
              label="Edit job"
              onPress={() => onOpen('edit')}
            />
          )}
        </Row>
        {!!job.notes && (
          <Notice tone="neutral" icon="bookmark-outline" message={job.notes} />
        )}
        {!!holdUp && (
          <Notice tone="warning" icon="time-outline" message={holdUp} />
        )}
        <PartsNotice job={job} />
      </Stack>
      <ListRow
        icon="person-add-outline"
        tone="warning"
        leading={tech && <Avatar name={tech.name} />}
        title={tech?.name ?? 'Unassigned'}
        subtitle={
          helpers.length > 0 ? `With ${helpers.join(', ')}` : 'Technician'
        }
        onPress={
          dispatches && !isFinished(job) ? () => onOpen('move') : undefined
        }
      />
      {payer && (
        <ListRow
          icon="wallet-outline"
          title={payer.name}
          subtitle="Pays for this job"
        />
      )}
    </Card>
  );
}
