import { AppProviders } from './src/app/providers/AppProviders';
import { SessionGate } from './src/app/SessionGate';

export default function App() {
  return (
    <AppProviders>
      <SessionGate />
    </AppProviders>
  );
}
