import { AppShell } from './src/app/providers/AppShell';
import { SessionGate } from './src/app/SessionGate';
import { Push, type PushGateway } from './src/services/push/PushGateway';

export default function App({ pushGateway }: { pushGateway?: PushGateway }) {
  return (
    <AppShell>
      <Push value={pushGateway}>
        <SessionGate />
      </Push>
    </AppShell>
  );
}
