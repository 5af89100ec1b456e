import {
  factLine,
  formatDate,
  jobsBefore,
  User,
  type Job,
} from '@pilotlight/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRow, useRows } from '../../../services/sync';
import {
  Badge,
  Button,
  Card,
  Icon,
  JobStatusBadge,
  Notice,
  Row,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { touchTarget } from '../../../theme';
import { PhotoGrid } from '../../photos';
import { Timeline } from './Timeline';

const shownAtFirst = 2;

/** What was found and done on this appliance before. It names no price. */
export function PastVisits({ job, isWhole }: { job: Job; isWhole: boolean }) {
  const earlier = useRows(rows => jobsBefore(rows, job), [job]);
  const [showsAll, setShowsAll] = useState(false);
  if (!job.applianceId) return null;
  const shown = showsAll ? earlier : earlier.slice(0, shownAtFirst);

  return (
    <Section
      title="Past visits"
      hint={
        isWhole
          ? undefined
          : 'Some may be missing until the server has answered.'
      }
    >
      {isWhole && earlier.length === 0 && (
        <Card>
          <Text tone="muted">This is the first job on this appliance.</Text>
        </Card>
      )}
      {shown.map(past => (
        <PastJob
          key={past.id}
          job={past}
          isRecalled={past.id === job.recallOfJobId}
        />
      ))}
      {shown.length < earlier.length && (
        <Button
          compact
          variant="quiet"
          label={`Show ${earlier.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

function PastJob({ job, isRecalled }: { job: Job; isRecalled: boolean }) {
  const navigation = useAppNavigation();
  const tech = useRow(User, job.techId);
  return (
    <Card>
      <Touchable onPress={() => navigation.push('Job', { jobId: job.id })}>
        <Row style={styles.head}>
          <Stack grow gap="xxs">
            <Text variant="strong">{job.problem || job.jobType}</Text>
            <Text variant="caption" tone="muted">
              {factLine(formatDate(job.date), job.jobType, tech?.name)}
            </Text>
            {isRecalled && (
              <Badge
                label="Reason for this recall"
                tone="warning"
                icon="repeat"
              />
            )}
            {job.status !== 'Completed' && (
              <JobStatusBadge status={job.status} />
            )}
          </Stack>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      {!!job.notes && (
        <Notice tone="neutral" icon="bookmark-outline" message={job.notes} />
      )}
      <Timeline jobId={job.id} />
      <PhotoGrid job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: touchTarget },
});
