import {
  absenceLabels,
  arrivalWindowLabels,
  countOf,
  editJob,
  possibleHelpers,
  type Job,
  type Lane,
} from '@pilotlight/domain';
import { save, useRows, useToday } from '../../../../services/sync';
import {
  Button,
  Card,
  Checkbox,
  EmptyState,
  Sheet,
} from '../../../../shared/components';
import { placeOnBoard } from '../../words';

function availability({ absence, jobs, window }: Lane): string {
  if (absence && absence !== 'noCapacity') return absenceLabels[absence];
  const part = arrivalWindowLabels[window].toLowerCase();
  return jobs.length > 0
    ? `Has ${countOf(jobs.length, 'job')} that ${part}`
    : `Free that ${part}`;
}

export function HelpersSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}) {
  const today = useToday();
  const lanes = useRows(rows => possibleHelpers(rows, job), [job]);
  const subtitle = useRows(
    rows => placeOnBoard(rows, job, today),
    [job, today],
  );

  function setHelping(userId: string, helps: boolean) {
    const others = job.helperIds.filter(id => id !== userId);
    return save(
      editJob.with({
        id: job.id,
        helperIds: helps ? [...others, userId] : others,
      }),
    );
  }

  return (
    <Sheet
      title="Helpers"
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {lanes.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="Nobody else to send"
          message="Add a technician under People, and they can help on this job."
        />
      ) : (
        <Card gap="sm">
          {lanes.map(lane => (
            <Checkbox
              key={lane.techId}
              label={lane.techName}
              hint={availability(lane)}
              value={job.helperIds.includes(lane.techId)}
              onChange={helps => setHelping(lane.techId, helps)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
