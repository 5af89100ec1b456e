import { use } from 'react';
import { Push } from '../../../services/push/PushGateway';
import { Screen } from '../../../shared/components';
import { Failures } from '../components/Failures';
import { ConnectionCard } from '../components/ConnectionCard';
import { TextBackCard } from '../components/TextBackCard';
import { useConnection } from '../hooks/useConnection';

export default function AddOnsScreen() {
  const relay = useConnection('push').connection;
  const takesPushes = !!use(Push);
  return (
    <Screen title="Add-ons" width="narrow">
      <Failures />
      <ConnectionCard service="phoneLine" />
      <TextBackCard />
      <ConnectionCard service="cardProcessor" />
      <ConnectionCard service="accounting" />
      <ConnectionCard service="fileStore" />
      {(takesPushes || relay) && <ConnectionCard service="push" />}
    </Screen>
  );
}
