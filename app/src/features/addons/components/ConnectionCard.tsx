import { switchOf } from '@pilotlight/domain';
import { useState } from 'react';
import { Button, Notice } from '../../../shared/components';
import { catalog, type WebService } from '../catalog';
import { useConnection } from '../hooks/useConnection';
import { useSwitch } from '../hooks/useSwitch';
import { statusOf } from '../status';
import { AddOnCard } from './AddOnCard';
import { ConnectionSheet } from './ConnectionSheet';

export function ConnectionCard({ service }: { service: WebService }) {
  const { connection, test } = useConnection(service);
  const toggle = useSwitch(switchOf(service));
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);

  return (
    <>
      <AddOnCard
        {...catalog[service]}
        status={statusOf(connection, toggle?.value)}
        toggle={
          toggle && (connection ? toggle : { value: false, onChange: edit })
        }
        buttons={
          <>
            {connection && (
              <Button compact variant="quiet" label="Test" onPress={test} />
            )}
            <Button
              compact
              variant="secondary"
              label={connection ? 'Settings' : 'Connect'}
              onPress={edit}
            />
          </>
        }
      >
        {!!connection?.problem && (
          <Notice tone="danger" message={connection.problem} />
        )}
      </AddOnCard>
      {editing && (
        <ConnectionSheet service={service} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
