import type { Job } from '@pilotlight/domain';
import { useCan } from '../../../../services/session';
import { Card, ListRow, Sheet } from '../../../../shared/components';
import type { JobSheet, StepAction } from '../../hooks/useJobSteps';

interface Props {
  job: Job;
  steps: readonly StepAction[];
  onOpen: (sheet: JobSheet) => void;
  onClose: () => void;
}

export function MoreSheet({ job, steps, onOpen, onClose }: Props) {
  const dispatches = useCan('dispatch');
  return (
    <Sheet title="More actions" onClose={onClose}>
      <Card rows>
        <ListRow
          icon="create-outline"
          title="Edit details"
          onPress={() => onOpen('edit')}
        />
        {dispatches && job.status !== 'Canceled' && (
          <ListRow
            icon="people-outline"
            title="Helpers"
            onPress={() => onOpen('helpers')}
          />
        )}
      </Card>
      {steps.length > 0 && (
        <Card rows>
          {steps.map(({ step, label, hint, icon, onPress }) => (
            <ListRow
              key={step}
              icon={icon}
              tone={step === 'cancel' ? 'danger' : 'brand'}
              title={label}
              subtitle={hint}
              chevron={false}
              onPress={() => {
                onClose();
                return onPress();
              }}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
