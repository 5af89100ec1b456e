import type { Page } from '@playwright/test';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  press,
  test,
  text,
} from './support';

async function pick(page: Page, label: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, label),
  ]);
  await chooser.setFiles({
    name: 'Customer list.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

const list = `Customer,Reach them at,Address,ZIP
Marisol Peña,614-555-0142,9 Canal Pl,7601
Dennis O'Rourke,555-01,77 Quarry Rd,43017
,614-555-0163,,`;

test('a home-made list is previewed, corrected and imported', async ({
  shop,
  open,
}) => {
  const page = await open(shop.owner, 'customers');
  await press(page, 'Import from a spreadsheet');
  await pick(page, 'Choose a file', Buffer.from(list, 'latin1'));
  await expect(text(page, /save it as “CSV UTF-8”/)).toBeVisible();

  await pick(page, 'Change file', Buffer.from(list));
  await press(page, 'Reach them at: Leave out');
  await press(dialog(page), 'Phone');
  await expect(
    text(page, /\(614\) 555-0142\s+9 Canal Pl, 07601/),
  ).toBeVisible();
  await expect(button(page, 'Import 2 customers')).toBeEnabled();
  await expectAccessible(page);

  await press(page, 'Import 2 customers');
  await expect(text(page, 'Added 2 customers')).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Left out (1)' }),
  ).toContainText(/Row 4.*It has no name/);
  await expect(
    text(page, /“555-01” is not a whole phone number/),
  ).toBeVisible();
  await press(page, 'See your customers');
  await expect(text(page, 'Marisol Peña')).toBeVisible();
});
