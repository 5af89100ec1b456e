import * as z from 'zod';
import { defineRule, field, type Change } from '../core';
import { usualHours, weekHours } from './hours';
import { Shop, shopFields } from './shop';

export const newShopInput = z.object({
  name: shopFields.name,
  timezone: shopFields.timezone,
  defaultTaxPct: field.percent.default(0),
  hours: weekHours.default(usualHours),
});

export const shopSettingsInput = z
  .object(shopFields)
  .pick({
    name: true,
    phone: true,
    email: true,
    shopAddress: true,
    lat: true,
    lng: true,
    timezone: true,
    windows: true,
    guaranteeDays: true,
  })
  .extend({
    hours: weekHours,
    jobTypes: z
      .array(z.string())
      .transform(types => types.filter(type => type.trim()))
      .pipe(shopFields.jobTypes),
  });

function slugFor(name: string, shopId: string): string {
  const words =
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z0-9 -]/g, '')
      .slice(0, 50)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, shopId.slice(-6)].join('-');
}

export function openShop(
  change: Change,
  id: string,
  { name, timezone, hours }: z.infer<typeof newShopInput>,
) {
  change.insert(Shop, {
    id,
    name,
    timezone,
    hoursJson: JSON.stringify(hours),
    phone: null,
    email: null,
    shopAddress: '',
    lat: null,
    lng: null,
    windows: {
      AM: { from: '08:00', to: '12:00' },
      PM: { from: '12:00', to: '17:00' },
    },
    jobTypes: [
      'Repair',
      'Diagnosis',
      'Installation',
      'Maintenance',
      'Delivery',
    ],
    guaranteeDays: 90,
    bookingSlug: slugFor(name, id),
    bookingOpen: true,
    afterHoursMessage: '',
    addOns: [],
    termsDays: 0,
    invoiceFooter: '',
  });
}

export const editShop = defineRule({
  entity: Shop,
  op: 'update',
  needs: 'manageShop',
  input: field.changesTo(shopFields),
  describe: () => 'Changed the shop’s settings',
  apply(change, { id, ...values }) {
    change.patch(Shop, id, values);
  },
});
