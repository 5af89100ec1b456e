import {
  editShop,
  hoursOf,
  isOpenAt,
  shopOf,
  shopSettingsInput,
} from '@pilotlight/domain';
import { ShopInMemory } from '../../../test/support/shopInMemory';

test.each([
  ['Peña & Sons, Inc.', /^pena-sons-inc-[0-9a-f]{6}$/],
  ['家电维修', /^[0-9a-f]{6}$/],
])('%s gets a link that can be typed', (name, slug) => {
  expect(shopOf(new ShopInMemory({ name }).rows).bookingSlug).toMatch(slug);
});

test.each([
  ['2027-01-11T13:59:00Z', false],
  ['2027-01-11T14:00:00Z', true],
  ['2027-01-11T23:00:00Z', false],
  ['2027-07-12T13:00:00Z', true],
  ['2027-01-10T16:00:00Z', false],
])('open from 8 to 17 on weekdays in Chicago, at %s: %s', (instant, isOpen) => {
  expect(isOpenAt(shopOf(new ShopInMemory().rows), instant)).toBe(isOpen);
});

const morning = { from: '08:00', to: '12:00' };

test.each([
  [{ timezone: 'Mars/Olympus' }, 'time zone'],
  [{ hoursJson: '[null]' }, 'seven days'],
  [
    { windows: { AM: morning, PM: { from: '13:00', to: '12:00' } } },
    'after the start',
  ],
  [
    { windows: { AM: morning, PM: { from: '07:00', to: '17:00' } } },
    'later than AM',
  ],
  [{ jobTypes: [] }, 'at least one'],
  [{ bookingSlug: 'two words' }, 'single hyphens'],
])('%j is refused', (values, reason) => {
  const shop = new ShopInMemory();
  expect(() =>
    shop.save(
      shop.owner,
      editShop.with({ id: shopOf(shop.rows).id, ...values }),
    ),
  ).toThrow(reason);
});

test('only an owner changes the settings', () => {
  const shop = new ShopInMemory();
  expect(() =>
    shop.save(
      shop.hire('office'),
      editShop.with({ id: shopOf(shop.rows).id, name: 'Mine' }),
    ),
  ).toThrow('permission');
});

test('the form drops blank and repeated job types', () => {
  const shop = shopOf(new ShopInMemory().rows);
  const typed = {
    ...shop,
    hours: hoursOf(shop),
    jobTypes: ['Repair', ' ', 'Repair ', 'Haul away'],
  };
  expect(shopSettingsInput.parse(typed).jobTypes).toEqual([
    'Repair',
    'Haul away',
  ]);
});
