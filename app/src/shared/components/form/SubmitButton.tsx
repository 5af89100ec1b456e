import { useEffect, type ReactNode, type RefObject } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

export interface FormOutcome {
  saving: boolean;
  /** Why the form was not saved. */
  problem: string | undefined;
  /** How many components show the problem. With none, it is flashed instead. */
  problemViews: RefObject<number>;
}

export interface SubmitButtonProps extends ButtonProps {
  form: FormOutcome;
  /** A lesser button to its left, such as Back. */
  beside?: ReactNode;
}

/** A form's main button, under the reason why it was last refused. */
export function SubmitButton({ form, beside, ...button }: SubmitButtonProps) {
  const { saving, problem, problemViews } = form;

  useEffect(() => {
    problemViews.current += 1;
    return () => {
      problemViews.current -= 1;
    };
  }, [problemViews]);

  return (
    <Stack>
      {!!problem && <Notice tone="danger" message={problem} />}
      <Row>
        {beside}
        <Button grow busy={saving} {...button} />
      </Row>
    </Stack>
  );
}
