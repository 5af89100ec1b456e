import {
  Address,
  Appliance,
  applianceName,
  awaitsRebooking,
  Customer,
  formatPhone,
  isFinished,
  Job,
  User,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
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
  type IconName,
} from '../../../../shared/components';
import { SyncBadge } from '../../../sync';
import { moveJob } from '../../moving';
import { customerName, placeOnBoard } from '../../words';
import { useBoardActions } from '../board/BoardActions';
import { HelpersSheet } from './HelpersSheet';
import { MoveJobSheet } from './MoveJobSheet';

function glanceAt(rows: Rows, job: Job, today: string) {
  const appliance = rows.find(Appliance, job.applianceId);
  const helpers = job.helperIds.map(id => rows.find(User, id)?.name).join(', ');
  const phone = rows.find(Customer, job.customerId)?.phones[0];
  const facts: [IconName, string | undefined][] = [
    [
      'construct-outline',
      [appliance ? applianceName(appliance) : job.jobType, job.problem]
        .filter(Boolean)
        .join(' · '),
    ],
    ['location-outline', rows.find(Address, job.addressId)?.line],
    ['call-outline', phone && formatPhone(phone)],
    ['people-outline', helpers && `With ${helpers}`],
    ['document-text-outline', job.notes],
  ];
  return {
    name: customerName(rows, job),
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
      <Row wrap>
        <Button
          compact
          grow
          variant="secondary"
          label="Open job"
          onPress={() => {
            onClose();
            openJob(job.id);
          }}
        />
        {!!phone && (
          <Button
            compact
            grow
            variant="secondary"
            label="Call"
            onPress={async () =>
              (await callPhone(phone)) ||
              notifyError('This device cannot make calls.')
            }
          />
        )}
        {movable && (
          <Button
            compact
            grow
            variant="secondary"
            label="Helpers"
            onPress={() => setTask('helpers')}
          />
        )}
        {movable && !!job.techId && (
          <Button
            compact
            grow
            variant="secondary"
            label="Unassign"
            onPress={async () =>
              (await moveJob(job, { ...job, techId: null })) && onClose()
            }
          />
        )}
      </Row>
      {task === 'move' && (
        <MoveJobSheet job={job} title={moveLabel} onClose={onClose} />
      )}
      {task === 'helpers' && (
        <HelpersSheet job={job} onClose={() => setTask(undefined)} />
      )}
    </Sheet>
  );
}
