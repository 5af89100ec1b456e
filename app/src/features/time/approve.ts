import {
  approvalOf,
  countOf,
  isOverlong,
  type CountedShift,
} from '@pilotlight/domain';
import { now, save } from '../../services/sync';
import { confirm, notify } from '../../shared/components';

export async function approveShifts(shifts: readonly CountedShift[]) {
  const overlong = shifts.filter(shift => isOverlong(shift, now()));
  const isSure =
    overlong.length === 0 ||
    (await confirm({
      title: `${countOf(overlong.length, 'shift')} ran very long`,
      message:
        'Someone may have forgotten to clock out. Approved time is paid as it stands.',
      confirmLabel: 'Approve anyway',
      tone: 'warning',
    }));
  if (!isSure) return;
  await save(...shifts.map(approvalOf));
  notify(`${countOf(shifts.length, 'shift')} approved`);
}
