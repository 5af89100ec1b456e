import { use } from 'react';
import { Push } from '../../../services/push/PushGateway';
import { Screen } from '../../../shared/components';
import { Failures } from '../components/Failures';
import { ServiceCard } from '../components/ServiceCard';
import { TextBackCard } from '../components/TextBackCard';
import { useConnection } from '../hooks/useConnection';

export default function AddOnsScreen() {
  const relay = useConnection('push').connection;
  const takesPushes = !!use(Push);
  return (
    <Screen title="Add-ons" width="narrow">
      <Failures />
      <ServiceCard service="phoneLine" />
      <TextBackCard />
      <ServiceCard service="cardProcessor" />
      <ServiceCard service="accounting" />
      <ServiceCard service="fileStore" />
      {(takesPushes || relay) && <ServiceCard service="push" />}
    </Screen>
  );
}
