import { jobStatusLabels, type JobStatus } from '@pilotlight/domain';
import type { Tone } from '../../../theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const jobStatusTones: Record<JobStatus, Tone> = {
  Requested: 'warning',
  Scheduled: 'brand',
  EnRoute: 'info',
  InProgress: 'accent',
  NeedsParts: 'warning',
  Completed: 'success',
  Canceled: 'neutral',
};

export const jobStatusIcons: Record<JobStatus, IconName> = {
  Requested: 'file-tray-outline',
  Scheduled: 'calendar-outline',
  EnRoute: 'car-outline',
  InProgress: 'construct-outline',
  NeedsParts: 'cube-outline',
  Completed: 'checkmark-circle-outline',
  Canceled: 'close-circle-outline',
};

export function JobStatusBadge({ status }: { status: JobStatus }) {
  return (
    <Badge
      label={jobStatusLabels[status]}
      tone={jobStatusTones[status]}
      icon={jobStatusIcons[status]}
    />
  );
}
