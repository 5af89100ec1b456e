import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import App from '../../app/App';
import { fill, press } from './support/app';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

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
