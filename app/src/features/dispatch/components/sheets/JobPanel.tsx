import {
  awaitsRebooking,
  formatPhone,
  isFinished,
  Job,
  jobFacts,
  partsOrderedFor,
  User,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { callPhone } from '../../../../services/device/links';
import { useRows, useToday } from '../../../../services/sync';
import {
  Badge,
  Button,
  Card,
  Icon,
  JobStatusBadge,
  notifyError,
  Row,
  Sheet,
  Text,
  Touchable,
  type Action,
  type IconName,
} from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';
import { SyncBadge } from '../../../sync';
import { moveJob } from '../../moving';
import { placeOnBoard } from '../../words';
import { useBoardActions } from '../board/BoardActions';
import { HelpersSheet } from './HelpersSheet';
import { MoveJobSheet } from './MoveJobSheet';

function glanceAt(rows: Rows, job: Job, today: string) {
  const { customer, address, name, work } = jobFacts(rows, job);
  const helpers = job.helperIds.map(id => rows.find(User, id)?.name).join(', ');
  const phone = customer?.phones[0];
  const parts =
    job.status === 'NeedsParts' && partsOrderedFor(rows, job, 'open');
  const facts: [IconName, string | undefined][] = [
    ['construct-outline', work],
    ['cube-outline', parts ? `Parts needed: ${parts}` : undefined],
    ['location-outline', address?.line],
    ['call-outline', phone && formatPhone(phone)],
    ['people-outline', helpers && `With ${helpers}`],
    ['document-text-outline', job.notes],
  ];
  return {
    name,
    place: placeOnBoard(rows, job, today),
    phone,
    facts: facts.filter(([, words]) => words),
  };
}

/** A job at a glance, with what a dispatcher does most, over the board. */
export function JobPanel({ job, onClose }: { job: Job; onClose: () => void }) {
  const { canDispatch, openJob } = useBoardActions();
  const today = useToday();
  const { name, place, phone, facts } = useRows(
    rows => glanceAt(rows, job, today),
    [job, today],
  );
  const [task, setTask] = useState<'move' | 'helpers'>();
  const movable = canDispatch && !isFinished(job);
  const moveLabel = awaitsRebooking(job) ? 'Book the next visit' : 'Move to…';

  if (task === 'move')
    return <MoveJobSheet job={job} title={moveLabel} onClose={onClose} />;
  return (
    <Sheet
      title={name}
      subtitle={place}
      onClose={onClose}
      footer={
        movable && (
          <Button
            icon="swap-horizontal"
            label={moveLabel}
            onPress={() => setTask('move')}
          />
        )
      }
    >
      <Card gap="sm">
        <Row wrap>
          <JobStatusBadge status={job.status} />
          {job.isRecall && (
            <Badge tone="warning" icon="refresh" label="Recall" />
          )}
          <SyncBadge entity={Job} id={job.id} />
        </Row>
        {facts.map(([icon, words]) => (
          <Row key={icon} align="flex-start">
            <Icon name={icon} />
            <Text numberOfLines={3}>{words}</Text>
          </Row>
        ))}
      </Card>
      <Row align="stretch">
        <Shortcut
          icon="open-outline"
          label="Open job"
          onPress={() => {
            onClose();
            openJob(job.id);
          }}
        />
        {!!phone && (
          <Shortcut
            icon="call-outline"
            label="Call"
            onPress={async () =>
              (await callPhone(phone)) ||
              notifyError('This device cannot make calls.')
            }
          />
        )}
        {movable && (
          <Shortcut
            icon="people-outline"
            label="Helpers"
            onPress={() => setTask('helpers')}
          />
        )}
        {movable && !!job.techId && (
          <Shortcut
            icon="file-tray-outline"
            label="Unassign"
            onPress={async () =>
              (await moveJob(job, { ...job, techId: null })) && onClose()
            }
          />
        )}
      </Row>
      {task === 'helpers' && (
        <HelpersSheet job={job} onClose={() => setTask(undefined)} />
      )}
    </Sheet>
  );
}

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: Action;
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.shortcut}
      activeStyle={styles.active}
    >
      <Icon name={icon} tone="brand" />
      <Text
        variant="label"
        tone="brand"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.brand.tint,
  },
  active: { backgroundColor: colors.onBrandMuted },
});
