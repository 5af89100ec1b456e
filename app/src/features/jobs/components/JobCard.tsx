import { factLine, formatSpan, Job, jobFacts, User } from '@pilotlight/domain';
import { useRow, useRows, useShop } from '../../../services/sync';
import { Card, JobStatusBadge, Row, Text } from '../../../shared/components';
import { SyncBadge } from '../../sync';

interface Props {
  job: Job;
  namesTech: boolean;
  selected: boolean;
  onPress: () => void;
}

export function JobCard({ job, namesTech, ...card }: Props) {
  const { name, work, address } = useRows(rows => jobFacts(rows, job), [job]);
  const tech = useRow(User, job.techId);
  const hours = formatSpan(useShop().windows[job.window]);
  const details = [
    hours,
    namesTech && (tech?.name ?? 'Unassigned'),
    address?.line,
  ];
  return (
    <Card gap="xs" {...card}>
      <Row>
        <Text grow variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <JobStatusBadge status={job.status} />
      </Row>
      <Text numberOfLines={2}>{work}</Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {factLine(...details)}
      </Text>
      <SyncBadge entity={Job} id={job.id} />
    </Card>
  );
}
