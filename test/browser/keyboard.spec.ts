import { Part } from '@pilotlight/domain';
import { button, dialog, expect, input, press, test } from './support';

test('a dialog is filled in and saved from the keyboard on a desktop, and raises none on a phone', async ({
  shop,
  open,
  isMobile,
}) => {
  const page = await open(shop.owner, 'parts');
  await press(page, 'New part');
  const name = input(dialog(page), 'Name');
  await expect(name).toBeVisible();
  if (isMobile) return expect(name).not.toBeFocused();

  await expect(name).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'New part')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(name).toBeFocused();
  await page.keyboard.type('Drain pump');
  await page.keyboard.press('Tab');
  await page.keyboard.type('W10130913');
  await input(dialog(page), 'Selling price').fill('140');
  await page.keyboard.press('Enter');
  await expect(dialog(page)).toBeHidden();
  await expect
    .poll(async () => (await shop.owner.rows()).all(Part))
    .toMatchObject([{ name: 'Drain pump', sku: 'W10130913' }]);
});
