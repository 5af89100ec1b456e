import { useState } from 'react';
import { Button } from '../../../shared/components';
import { catalog } from '../catalog';
import { useConnection } from '../hooks/useConnection';
import { useSwitch } from '../hooks/useSwitch';
import { statusOf } from '../status';
import { AddOnCard } from './AddOnCard';
import { TextBackTestSheet } from './TextBackTestSheet';
import { WordingSheet } from './WordingSheet';

export function TextBackCard() {
  const { connection } = useConnection('phoneLine');
  const hasLine = !!useSwitch('phoneLine')?.value && !!connection;
  const toggle = useSwitch('missedCallTextBack');
  const [sheet, setSheet] = useState<'wording' | 'test'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <AddOnCard
        {...catalog.missedCallTextBack}
        status={
          hasLine
            ? statusOf(connection, toggle?.value)
            : { label: 'Needs the phone line' }
        }
        toggle={
          toggle && {
            ...toggle,
            value: toggle.value && hasLine,
            disabled: !hasLine,
          }
        }
        buttons={
          <>
            {hasLine && (
              <Button
                compact
                variant="quiet"
                label="Test"
                onPress={() => setSheet('test')}
              />
            )}
            <Button
              compact
              variant="secondary"
              label="Wording"
              onPress={() => setSheet('wording')}
            />
          </>
        }
      />
      {sheet === 'wording' && <WordingSheet onClose={close} />}
      {sheet === 'test' && <TextBackTestSheet onClose={close} />}
    </>
  );
}
