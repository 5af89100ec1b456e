import { editJob, Job, User, visitOutcomeLabels } from '@pilotlight/domain';
import { save, useRow } from '../../../services/sync';
import {
  Badge,
  Card,
  Icon,
  JobStatusBadge,
  ListRow,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../../shared/components';
import { ActionStrip, setOff, UnsentText, useContactActions } from '../../jobs';
import { SyncBadge } from '../../sync';
import type { DayStop } from '../hooks/useDay';
import { toneOfStop } from '../mapScene';
import { StopNumber } from './StopNumber';

interface Props {
  stop: DayStop;
  number: number;
  onOpen: () => void;
}

function Reminder({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={16} />
      <Stack grow>
        <Text variant="caption" numberOfLines={2}>
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

export function StopCard({ stop, number, onOpen }: Props) {
  const { job, facts, outcome } = stop;
  const lead = useRow(User, stop.isOwn ? null : job.techId);
  const { call, text, navigate } = useContactActions(facts);
  const label = `Stop ${number}: ${facts.name}`;
  const row = {
    title: facts.name,
    leading: <StopNumber stop={stop} number={number} />,
    onPress: onOpen,
  };

  if (outcome) {
    return (
      <Card rows accessibilityLabel={label}>
        <ListRow
          {...row}
          trailing={
            <Badge
              label={visitOutcomeLabels[outcome]}
              tone={toneOfStop(stop)}
            />
          }
        >
          <SyncBadge entity={Job} id={job.id} />
        </ListRow>
      </Card>
    );
  }

  async function start() {
    await save(editJob.with({ id: job.id, status: 'InProgress' }));
    onOpen();
  }

  return (
    <Stack gap="sm">
      <Card rows accessibilityLabel={label}>
        <ListRow {...row}>
          <Text numberOfLines={2}>{facts.work}</Text>
          <Text variant="caption" tone="muted">
            {facts.address?.line}
          </Text>
          {!!stop.toBring && (
            <Reminder icon="cube-outline" text={`Bring: ${stop.toBring}`} />
          )}
          {!!job.notes && <Reminder icon="bookmark-outline" text={job.notes} />}
          <Row wrap gap="xs">
            {job.status !== 'Scheduled' && (
              <JobStatusBadge status={job.status} />
            )}
            {job.isRecall && (
              <Badge label="Recall" tone="warning" icon="repeat" />
            )}
            {lead && (
              <Badge label={`Helping ${lead.name}`} icon="people-outline" />
            )}
            <SyncBadge entity={Job} id={job.id} />
          </Row>
        </ListRow>
        <ActionStrip
          actions={[
            call,
            job.status === 'Scheduled'
              ? {
                  label: 'On my way',
                  icon: 'car-outline',
                  onPress: () => setOff(job),
                }
              : text,
            navigate,
            {
              icon: 'play-outline',
              ...(job.status === 'InProgress'
                ? { label: 'Continue', onPress: onOpen }
                : { label: 'Start', onPress: start }),
            },
          ]}
        />
      </Card>
      <UnsentText job={job} />
    </Stack>
  );
}
