import { type Payroll, type Period } from '@pilotlight/domain';
import { Notice } from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { useAppNavigation } from '../../../shared/navigation';

interface Props {
  payroll: Payroll;
  onPeriod: (period: Period) => void;
}

/** Says that a run is final, or what keeps it from being so. */
export function RunNotice({
  payroll: { finalizedAt, blockers },
  onPeriod,
}: Props) {
  const navigation = useAppNavigation();
  const formatInstant = useFormatInstant();
  if (finalizedAt) {
    return (
      <Notice
        tone="success"
        icon="lock-closed-outline"
        title="This run is final"
        message={`${formatInstant(finalizedAt)}. Anything that has arrived since goes on the next run.`}
      />
    );
  }
  if (!blockers[0]) return null;

  const { reason, from, to } = blockers[0];
  const timesheets = {
    label: 'Open timesheets',
    onPress: () => navigation.navigate('Timesheets', { date: from }),
  };
  const remedies = {
    openShifts: timesheets,
    unapprovedShifts: timesheets,
    overlap: { label: 'Open that run', onPress: () => onPeriod({ from, to }) },
    tooLong: undefined,
    notBegun: undefined,
    nothingToPay: undefined,
  };
  return (
    <Notice
      tone="warning"
      title="Not ready to finalize"
      message={blockers.map(blocker => blocker.message).join('\n')}
      action={remedies[reason]}
    />
  );
}
