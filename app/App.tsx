import { AppProviders } from './src/app/providers/AppProviders';
import { SessionGate } from './src/app/SessionGate';
import { Push, type PushGateway } from './src/services/push/PushGateway';

export default function App({ pushGateway }: { pushGateway?: PushGateway }) {
  return (
    <AppProviders>
      <Push value={pushGateway}>
        <SessionGate />
      </Push>
    </AppProviders>
  );
}
