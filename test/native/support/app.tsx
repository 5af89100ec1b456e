import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../app/App';
import { session } from '../../../app/src/services/session';
import { listenersOf } from './phone';

// A session outlives its components, and would go on syncing.
afterEach(() =>
  act(async () => {
    await session.signOut();
    session.changeServer();
  }),
);

export const button = (name: string | RegExp) =>
  screen.findByRole('button', { name });

export const press = async (name: string | RegExp) =>
  userEvent.press(await button(name));

export const choose = async (name: string | RegExp, role = 'radio') =>
  userEvent.press(await screen.findByRole(role, { name }));

export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

export async function signIn({ email, password }) {
  await fill({ Email: email, Password: password });
  await press('Sign in');
  await button('More');
}

/** Launches the whole app and signs in as a person would on a new phone. */
export async function openApp({ serverUrl, ...login }) {
  render(<App />);
  await fill({ 'Server address': serverUrl });
  await press('Connect');
  await signIn(login);
}

export const untilSynced = () =>
  waitFor(() =>
    expect(session.workspace.store.state.get().entries).toHaveLength(0),
  );

export const followLink = (path: string) =>
  act(async () => {
    for (const listener of listenersOf(Linking, 'url')) {
      listener({ url: `pilotlight://app/${path}` });
    }
  });
