import {
  countOf,
  factLine,
  formatDay,
  Job,
  JobNote,
  sortedBy,
  User,
  Visit,
  visitOutcomeLabels,
  type Rows,
} from '@pilotlight/domain';
import {
  recordsOf,
  useOlderRecords,
  useRows,
  useToday,
} from '../../../services/sync';
import {
  Card,
  Icon,
  JobStatusBadge,
  ListRow,
  Row,
  Section,
  Text,
  type IconName,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { OlderRecordsNote } from '../../sync';

/** Every job on one appliance, newest first, with its trips and notes. */
export function ApplianceHistory({ applianceId }: { applianceId: string }) {
  const older = useOlderRecords(recordsOf(Job, 'applianceId', applianceId));
  const jobs = useRows(
    rows =>
      sortedBy(
        rows.where(Job, 'applianceId', applianceId),
        job => job.date,
        job => job.window,
      ).reverse(),
    [applianceId],
  );
  return (
    <Section title="History">
      {jobs.map(job => (
        <JobStory key={job.id} job={job} />
      ))}
      {jobs.length === 0 && (
        <Card rows>
          <ListRow
            icon="time-outline"
            tone="neutral"
            title={
              older.status === 'complete'
                ? 'No jobs on it yet'
                : 'No recent jobs'
            }
          />
        </Card>
      )}
      <OlderRecordsNote of="jobs" {...older} />
    </Section>
  );
}

function storyOf(rows: Rows, job: Job, today: string) {
  const story: { icon: IconName; text: string }[] = [];
  const tell = (icon: IconName, ...parts: (string | undefined)[]) =>
    story.push({ icon, text: factLine(...parts) });
  for (const { outcome, date, techId } of sortedBy(
    rows.where(Visit, 'jobId', job.id),
    ({ at }) => at,
  ))
    tell(
      'car-outline',
      visitOutcomeLabels[outcome],
      formatDay(date, today),
      rows.find(User, techId)?.name,
    );
  if (job.notes) tell('document-text-outline', job.notes);
  for (const { text, authorId } of sortedBy(
    rows.where(JobNote, 'jobId', job.id),
    ({ at }) => at,
  ))
    tell('document-text-outline', text, rows.find(User, authorId)?.name);
  if (job.photos.length > 0)
    tell('camera-outline', countOf(job.photos.length, 'photo'));
  return story;
}

function JobStory({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const story = useRows(rows => storyOf(rows, job, today), [job, today]);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      <Row>
        <Text grow variant="strong">
          {formatDay(job.date, today)} · {job.isRecall ? 'Recall' : job.jobType}
        </Text>
        <JobStatusBadge status={job.status} />
      </Row>
      {!!job.problem && <Text>{job.problem}</Text>}
      {story.map(({ icon, text }, index) => (
        <Row key={index} align="flex-start">
          <Icon name={icon} size={16} />
          <Text grow variant="caption" tone="muted">
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
