import type { Job } from '@pilotlight/domain';
import { HelpersSheet, MoveJobSheet } from '../../../dispatch';
import type { JobSheet, StepAction } from '../../hooks/useJobSteps';
import { CancelSheet } from './CancelSheet';
import { EditJobSheet } from './EditJobSheet';
import { MoreSheet } from './MoreSheet';
import { NeedsPartsSheet } from './NeedsPartsSheet';

interface Props {
  job: Job;
  steps: readonly StepAction[];
  sheet: JobSheet | null;
  onChange: (sheet: JobSheet | null) => void;
}

const moveTitles = {
  schedule: 'Schedule',
  move: 'Reschedule',
  return: 'Book the return visit',
};

export function JobSheets({ job, steps, sheet, onChange }: Props) {
  const shared = { job, onClose: () => onChange(null) };
  switch (sheet) {
    case null:
      return null;
    case 'more':
      return <MoreSheet {...shared} steps={steps} onOpen={onChange} />;
    case 'edit':
      return <EditJobSheet {...shared} />;
    case 'helpers':
      return <HelpersSheet {...shared} />;
    case 'parts':
      return <NeedsPartsSheet {...shared} />;
    case 'cancel':
      return <CancelSheet {...shared} />;
    default:
      return <MoveJobSheet {...shared} title={moveTitles[sheet]} />;
  }
}
