import type { Person } from '@pilotlight/domain';
import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

// Left alone, it refreshes the server's figures on return to a browser's tab, but not to a phone app.
focusManager.setEventListener(setFocused => {
  const listener = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => listener.remove();
});

// With no signal a request fails and says so, where by default it would wait unseen.
const failAtOnce = { networkMode: 'always', retry: false } as const;

interface Props {
  person: Person | null;
  children: ReactNode;
}

/** Caches the server's answers to one person, for as long as their rights last. */
export function QueryProvider({ person, children }: Props) {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: failAtOnce, mutations: failAtOnce },
      }),
  );
  const rights = `${person?.role} ${person?.permissions.join()}`;
  const cachedUnder = useRef(rights);

  useEffect(() => {
    if (cachedUnder.current !== rights) void client.resetQueries();
    cachedUnder.current = rights;
  }, [client, rights]);

  useEffect(() => () => client.clear(), [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
