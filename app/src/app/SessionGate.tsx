import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FirstSyncScreen, ServerAddressScreen } from '../features/auth';
import { session, useSession } from '../services/session';
import { clearFeedback } from '../shared/components';
import { useIncomingLinks } from './navigation/incomingLinks';
import { RootStack } from './navigation/RootStack';
import { tabsOf } from './navigation/tabs';
import { QueryProvider } from './providers/QueryProvider';

/** Shows what the session is ready for, and starts afresh for each person. */
export function SessionGate() {
  const { status, person } = useSession();
  const { showBoundary } = useErrorBoundary();
  const [hadPerson, setHadPerson] = useState(false);
  if (person && !hadPerson) setHadPerson(true);
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (status === 'signedOut' && !wasSignedOut) setWasSignedOut(true);

  useIncomingLinks();

  useEffect(() => {
    session.start().catch(showBoundary);
  }, [showBoundary]);

  useEffect(() => {
    if (status === 'signedOut') clearFeedback();
  }, [status]);

  if (status === 'starting') return null;
  if (status === 'needsServer') return <ServerAddressScreen fallback={null} />;
  if (status === 'loading') return <FirstSyncScreen key={person?.id} />;

  // Screens move between navigators when the tabs change, so those are built anew.
  const tabs = person && tabsOf(person).map(tab => tab.screen);
  return (
    <QueryProvider key={person?.id} person={person}>
      <RootStack
        key={tabs?.join()}
        person={person}
        ignoreAddress={hadPerson && !person}
        justSignedIn={wasSignedOut}
      />
    </QueryProvider>
  );
}
