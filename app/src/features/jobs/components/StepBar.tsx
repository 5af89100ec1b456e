import { Button, Row } from '../../../shared/components';
import type { StepAction } from '../hooks/useJobSteps';

type BarStep = Pick<StepAction, 'label' | 'onPress'> & Partial<StepAction>;

/**
 * Leaves to the menu what goes backwards, and all but the likeliest way to finish.
 * Driving on comes after billing and booking, and before taking the job up again.
 */
export function stepsForBar(
  steps: readonly StepAction[],
  driveOn?: BarStep,
): BarStep[] {
  const otherEndings = steps
    .filter(({ step }) =>
      ['finishAtNoCharge', 'finishAndInvoice', 'finish'].includes(step),
    )
    .slice(1);
  const forward = steps.filter(
    action =>
      !['reopen', 'unstart', 'cancel'].includes(action.step) &&
      !otherEndings.includes(action),
  );
  if (!driveOn) return forward;
  const isWork = ({ step }: StepAction) =>
    ['start', 'resume', 'finish'].includes(step);
  return [
    ...forward.filter(step => !isWork(step)),
    driveOn,
    ...forward.filter(isWork),
  ];
}

export function StepBar({ next, other }: { next: BarStep; other?: BarStep }) {
  return (
    <Row wrap>
      {other && (
        <Button
          key={other.label}
          compact
          variant="secondary"
          label={other.label}
          onPress={other.onPress}
        />
      )}
      <Button
        key={next.label}
        grow
        {...next}
        icon={other ? undefined : next.icon}
      />
    </Row>
  );
}
