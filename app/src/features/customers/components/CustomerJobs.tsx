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
import { useState } from 'react';
import { useRow, useRows, useShop, useToday } from '../../../services/sync';
import {
  Button,
  Card,
  JobStatusBadge,
  ListRow,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { OlderJobs, type Older } from './OlderJobs';

const shownAtFirst = 5;
const shownPerTap = 25;

export function CustomerJobs({
  customerId,
  older,
}: {
  customerId: string;
  older: Older;
}) {
  const [shown, setShown] = useState(shownAtFirst);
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
      <Card rows>
        {jobs.slice(0, shown).map(job => (
          <JobRow key={job.id} job={job} />
        ))}
        {jobs.length === 0 && (
          <ListRow
            icon="construct-outline"
            tone="neutral"
            title={
              older.status === 'complete' ? 'No jobs yet' : 'No recent jobs'
            }
          />
        )}
      </Card>
      {jobs.length > shown ? (
        <Button
          variant="quiet"
          label="Show more jobs"
          onPress={() => setShown(shown + shownPerTap)}
        />
      ) : (
        <OlderJobs {...older} />
      )}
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
