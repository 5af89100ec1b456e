import {
  Appliance,
  applianceName,
  formatAppointment,
  formatDay,
  isFinished,
  Job,
  sortedBy,
  User,
} from '@pilotlight/domain';
import { useRow, useRows, useShop, useToday } from '../../../services/sync';
import {
  Card,
  JobStatusBadge,
  ListRow,
  LongCard,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { OlderRecordsNote, type Older } from '../../sync';

export function CustomerJobs({
  customerId,
  older,
}: {
  customerId: string;
  older: Older;
}) {
  const jobs = useRows(
    rows =>
      sortedBy(
        rows.where(Job, 'customerId', customerId),
        job => Number(!isFinished(job)),
        job => job.date,
        job => job.window,
      ).reverse(),
    [customerId],
  );
  return (
    <Section title="Jobs">
      <LongCard
        items={jobs}
        first={5}
        renderItem={job => <JobRow job={job} />}
      />
      {jobs.length === 0 && (
        <Card rows>
          <ListRow
            icon="construct-outline"
            tone="neutral"
            title={
              older.status === 'complete' ? 'No jobs yet' : 'No recent jobs'
            }
          />
        </Card>
      )}
      <OlderRecordsNote of="jobs" {...older} />
    </Section>
  );
}

function JobRow({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const shop = useShop();
  const today = useToday();
  const appliance = useRow(Appliance, job.applianceId);
  const tech = useRow(User, job.techId);
  const when = isFinished(job)
    ? formatDay(job.date, today)
    : formatAppointment(job, shop, today);
  return (
    <ListRow
      title={appliance ? applianceName(appliance) : job.jobType}
      subtitle={job.problem}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      <Row wrap>
        <JobStatusBadge status={job.status} />
        <Text variant="caption" tone="muted">
          {tech ? `${when} · ${tech.name}` : when}
        </Text>
      </Row>
    </ListRow>
  );
}
