import type { Connection } from '@pilotlight/domain';
import type { BadgeProps } from '../../shared/components';

const looks: Record<Connection['status'], BadgeProps> = {
  untested: {
    label: 'Not tested yet',
    tone: 'warning',
    icon: 'help-circle-outline',
  },
  working: { label: 'Working', tone: 'success', icon: 'checkmark-circle' },
  failing: { label: 'Failing', tone: 'danger', icon: 'alert-circle' },
};

export function statusOf(
  connection: Connection | undefined,
  isOn = true,
): BadgeProps {
  if (!connection) return { label: 'Not connected' };
  return isOn ? looks[connection.status] : { label: 'Off' };
}
