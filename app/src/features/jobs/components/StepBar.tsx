import { Button, Row } from '../../../shared/components';
import type { StepAction } from '../hooks/useJobSteps';

/** Leaves to the menu what goes backwards, and the plainer of two ways to finish. */
export function stepsForBar(steps: readonly StepAction[]) {
  const invoices = steps.some(({ step }) => step === 'finishAndInvoice');
  return steps.filter(
    ({ step }) =>
      !['reopen', 'unstart', 'cancel'].includes(step) &&
      !(invoices && step === 'finish'),
  );
}

export function StepBar({
  next,
  other,
}: {
  next: StepAction;
  other?: StepAction;
}) {
  return (
    <Row wrap>
      {other && (
        <Button
          key={other.step}
          compact
          variant="secondary"
          label={other.label}
          onPress={other.onPress}
        />
      )}
      <Button
        key={next.step}
        grow
        {...next}
        icon={other ? undefined : next.icon}
      />
    </Row>
  );
}
