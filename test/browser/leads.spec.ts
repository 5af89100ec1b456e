import { addDays, instantAt, Job, Lead } from '@pilotlight/domain';
import { connectStandIns } from '../support/standIns';
import {
  button,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  input,
  press,
  test,
  text,
} from './support';

const [caller, other] = ['+16145550177', '+16145550188'];

test(
  'leads are accepted and dismissed without signal',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    const line = await connectStandIns(shop, standIns);
    const at = instantAt(addDays(shop.today, -2), '21:00', shop.timezone);
    await line.missCall(caller, { at });
    await line.text(caller, 'Dryer has no heat, 12 Oak St');
    await line.missCall(other, { at });

    const page = await open(await shop.hire('office'), 'leads');
    await press(page, 'Hide alert');
    await expect(button(page, /Dryer has no heat/)).toContainText(
      'Waiting over 24 hours',
    );
    await expectAccessible(page);
    await goOffline(page);
    await press(page, /Dryer has no heat/);
    await press(page, 'Accept');
    await fill(page, { 'Caller’s name': 'Lee Okafor' });
    await press(page, 'Create job');
    await press(page, 'Back');
    await press(page, /555-0188/);
    await press(page, 'Dismiss');
    await press(page, 'Back');
    await expect(text(page, 'Nobody is waiting')).toBeVisible();

    await goOnline(page);
    await expect
      .poll(async () =>
        (await shop.owner.rows())
          .all(Lead)
          .map(({ status }) => status)
          .sort(),
      )
      .toEqual(['Converted', 'Dismissed']);
    expect((await shop.owner.rows()).all(Job)).toMatchObject([
      { problem: 'Dryer has no heat', status: 'Requested' },
    ]);
  },
);

test(
  'a customer’s reply is read and answered, and a failed answer is retried',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    const line = await connectStandIns(shop, standIns);
    await shop.book({}, { phone: caller });
    const page = await open(shop.owner, 'replies');
    await line.text(caller, 'Can you come after 2?');
    await press(page, /Marisol Peña.*1 unread/);

    standIns.texts.behave({ outcome: 'decline' });
    await fill(page, { 'Your reply': 'Yes, see you then.' });
    await press(page, 'Send');
    await expect(text(page, 'Not sent')).toBeVisible();
    await expect(input(page, 'Your reply')).toHaveValue('');
    await expectAccessible(page);
    standIns.texts.behave();
    await press(page, 'Retry');
    await expect
      .poll(() => standIns.texts.sentTo(caller))
      .toEqual(['Yes, see you then.']);

    await line.text(caller, 'STOP');
    await expect(text(page, 'Opted out of texts')).toBeVisible();
    await press(page, 'Back');
    await expect(button(page, /Marisol Peña/)).not.toContainText('unread');
  },
);

test(
  'a conversation leads to a booking, and its texts can be stopped',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    const line = await connectStandIns(shop, standIns);
    await shop.book({}, { phone: caller });
    await line.text(caller, 'Now the dryer is broken. Call, do not text.');
    const page = await open(shop.owner, 'replies');
    await press(page, /Marisol Peña.*1 unread/);

    await press(page, 'More actions');
    await press(page, 'Stop texts to this number');
    await press(page, 'Stop texts');
    await expect(input(page, 'Your reply')).toBeHidden();
    await press(page, 'More actions');
    await press(page, 'Book a job');
    await expect(
      page.getByRole('radio', { name: /^Whirlpool washer/ }),
    ).toBeChecked();
  },
);
