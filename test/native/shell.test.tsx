import { randomUUID } from 'node:crypto';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '../../app/App';
import { session } from '../../app/src/services/session';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function fill(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await userEvent.paste(await screen.findByLabelText(label), value);
}

afterEach(() => act(() => session.signOut()));

test('a new phone finds its server, creates a shop and signs out', async () => {
  render(<App />);
  await fill({ 'Server address': server.url });
  await press('Connect');

  await press('Create a shop');
  await fill({
    'Your name': 'Dana Whitlock',
    Email: `${randomUUID()}@example.com`,
    Password: randomUUID(),
  });
  await press('Continue');
  await fill({ 'Shop name': 'Mesa Appliance' });
  await press('Continue');
  await press('Create shop');

  await press('More');
  expect(await screen.findByText('Owner Mesa Appliance')).toBeOnTheScreen();
  await press('Sign out');
  expect(await screen.findByText('Use another server')).toBeOnTheScreen();
});
