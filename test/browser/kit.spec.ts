import { succeeded } from '../support/account';
import {
  button,
  dialog,
  expect,
  fill,
  heading,
  input,
  press,
  test,
  text,
} from './support';

test('a tap lands although leaving a field brings up its error', async ({
  open,
  shop,
}) => {
  const { id } = await shop.bill({ jobId: (await shop.book()).id });
  const page = await open(shop.owner, `invoices/${id}`);
  await press(page, 'Add line');
  const sheet = dialog(page);
  const toggle = sheet.getByRole('switch').first();
  const wasOn = await toggle.isChecked();

  await input(sheet, 'Price').fill('12,5');
  await toggle.hover();
  await page.mouse.down();
  await expect(input(sheet, 'Price')).not.toBeFocused();
  await expect(text(sheet, /Did you mean/)).toBeHidden();

  await page.mouse.up();
  await expect(text(sheet, /Did you mean/)).toBeVisible();
  await expect(toggle).toBeChecked({ checked: !wasOn });
});

test('Space picks a chip', async ({ open, shop }) => {
  const page = await open(shop.owner, 'people/new');
  const chip = page.getByRole('radio', { name: 'Invite them' });
  await chip.press('Space');
  await expect(chip).toBeChecked();
});

test(
  'a message stays clear of the button at the foot of a tab',
  { tag: '@phone' },
  async ({ open, shop }) => {
    const tech = await shop.hire('tech');
    await shop.book({ techId: tech.id });
    await shop.book({ techId: tech.id }, { name: 'Ingrid Solberg' });
    const page = await open(tech);

    await press(page, 'Optimize route');
    const message = await page
      .getByRole('status')
      .filter({ hasText: 'no map pin' })
      .boundingBox();
    const footer = await button(page, 'Open stop 1').boundingBox();
    expect(message.y + message.height).toBeLessThan(footer.y);
  },
);

test('an invitation opened by someone signed in is explained, and resumes once they sign out', async ({
  open,
  shop,
}) => {
  const { invitation } = succeeded(
    await shop.owner.post('/users', {
      name: 'Casey Bloom',
      role: 'tech',
      email: `casey-${shop.id}@example.com`,
    }),
  );
  const page = await open(shop.owner);
  await page.goto(`join?code=${invitation.code}`);
  await expect(heading(page, 'You are already signed in')).toBeVisible();

  await press(page, 'Sign out and continue');
  await fill(page, { 'Choose a password': shop.id });
  await press(page, 'Join');
  await expect(heading(page, 'My Day')).toBeVisible();
});
