import { randomUUID } from 'node:crypto';
import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../app/App';
import { Account } from '../support/account';
import {
  button,
  choose,
  fill,
  press,
  signIn,
  untilSynced,
} from './support/app';
import { returnToForeground } from './support/phone';
import { serverForThisFile } from './support/server';
import { signalTo } from './support/signal';

const server = serverForThisFile();

const freshLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});
const [owner, tech] = [freshLogin(), freshLogin()];

/** Puts the phone where it is nine in the morning, so that the day outlasts the test. */
function startTheDay() {
  const hoursBehind = ((new Date().getUTCHours() + 3) % 24) - 12;
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
    timeZone: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`,
  });
}

async function createShop(serverUrl: string) {
  await fill({ 'Server address': serverUrl });
  await press('Connect');
  await press('Create a shop');
  await fill({
    'Your name': 'Dana Whitlock',
    Email: owner.email,
    Password: owner.password,
  });
  await press('Continue');
  await fill({ 'Shop name': 'Mesa Appliance' });
  await press('Continue');
  await fill({ 'Sales tax': '8' });
  await choose('Sat', 'checkbox');
  await choose('Sun', 'checkbox');
  await press('Create shop');
}

async function addTechnician() {
  await press(/Add a technician/);
  await fill({
    Name: 'Terry Vance',
    Email: tech.email,
    Password: tech.password,
  });
  await press('Add person');
}

async function bookForToday() {
  await press('Book a job');
  await press(/New customer/);
  await fill({
    Name: 'Marisol Peña',
    Phone: '614 555 0142',
    Address: '418 Alder St, Columbus',
  });
  await press('Continue');
  await choose('Washer');
  await choose('Whirlpool');
  await choose('Won’t drain', 'checkbox');
  await press('Continue');
  await choose('Unassigned, PM');
  await press('Book job');
}

async function writeLine(category: string, fields: Record<string, string>) {
  await press('Add line');
  await choose(category);
  await fill(fields);
  await press(/^Add to /);
  await waitFor(() => expect(screen.queryAllByText('New line').length).toBe(0));
}

async function handPhoneTo(login: typeof owner) {
  await untilSynced();
  await press('More');
  await press('Sign out');
  await signIn(login);
}

test('a new shop books, dispatches and invoices a job, and is paid in cash with no signal', async () => {
  const signal = await signalTo(server);
  startTheDay();
  render(<App />);
  await createShop(signal.url);
  await addTechnician();
  await bookForToday();

  await press('Actions for Marisol Peña');
  await press('Move to…');
  await choose(/^Terry Vance, PM/);

  await handPhoneTo(tech);
  await press('Start');
  await button('Finish and invoice');
  signal.cut();
  await press('Finish and invoice');
  await writeLine('Labor', { Description: 'Replace drain pump', Price: '100' });
  await writeLine('Parts', { Description: 'Drain pump', Price: '50' });
  await press('Take payment');
  expect(await screen.findByRole('radio', { name: 'Card' })).toBeDisabled();
  await choose('Cash');
  await press('Record $154.00 in cash');
  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();

  const office = await Account.signIn(server.url, owner.email, owner.password);
  const payments = async () => (await office.get('/payments')).body.payments;
  expect(await payments()).toEqual([]);

  signal.restore();
  await returnToForeground();
  await untilSynced();
  expect(await payments()).toMatchObject([
    { method: 'cash', amountCents: 15_400, recordedOffline: true },
  ]);

  await press('Done');
  await press('Back');
  await press('Back');
  await handPhoneTo(owner);
  await press('Money');
  expect(await button('Takings: $154.00')).toBeOnTheScreen();
  expect(await button('Cash: $154.00')).toBeOnTheScreen();
});
