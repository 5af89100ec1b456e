import type { ComponentProps } from 'react';
import { Button, SubmitButton } from '../../../shared/components';

interface Props extends Pick<
  ComponentProps<typeof SubmitButton>,
  'form' | 'onPress'
> {
  /** Left out while nothing is connected. */
  onDisconnect?: () => Promise<unknown>;
}

/** The foot of a connection's form. */
export function SaveAndTest({ onDisconnect, ...submit }: Props) {
  return (
    <SubmitButton
      {...submit}
      label="Save and test"
      beside={
        onDisconnect && (
          <Button
            variant="quietDanger"
            label="Disconnect"
            onPress={onDisconnect}
          />
        )
      }
    />
  );
}
