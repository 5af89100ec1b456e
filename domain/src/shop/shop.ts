import * as z from 'zod';
import {
  defineEntity,
  distinct,
  everyone,
  field,
  notFound,
  type RowOf,
  type Rows,
} from '../core';
import { isTimezone, localDay, localTime, weekdayOf } from '../dates';
import { phoneNumber } from '../phones';
import {
  timeSpan,
  weekHoursJson,
  type TimeSpan,
  type WeekHours,
} from './hours';

export const addOnNames = [
  'phoneLine',
  'missedCallTextBack',
  'cardProcessor',
  'accounting',
  'fileStore',
] as const;
export type AddOn = (typeof addOnNames)[number];

export const shopFields = {
  name: field.name,
  timezone: field.name.refine(
    isTimezone,
    'Choose a time zone, such as America/Chicago.',
  ),
  hoursJson: weekHoursJson,
  phone: field.orBlank(phoneNumber),
  email: field.orBlank(field.email),
  shopAddress: field.line,
  lat: field.latitude.nullable(),
  lng: field.longitude.nullable(),
  windows: z
    .object({ AM: timeSpan, PM: timeSpan })
    .refine(({ AM, PM }) => AM.from < PM.from, {
      error: 'PM must start later than AM does.',
      path: ['PM', 'from'],
    }),
  jobTypes: field
    .listUpTo(
      50,
      z.array(field.name).min(1, 'Keep at least one job type.'),
      'Keep at most 50 job types.',
    )
    .overwrite(distinct),
  guaranteeDays: field.count.max(3650),
  bookingSlug: field
    .textUpTo(80)
    .toLowerCase()
    .regex(
      /^[a-z0-9]+(-[a-z0-9]+)*$/,
      'Use letters, digits and single hyphens.',
    ),
  bookingOpen: z.boolean(),
  afterHoursMessage: field.line,
  addOns: field.listUpTo(addOnNames.length, z.array(z.enum(addOnNames))),
  termsDays: field.count.max(365),
  invoiceFooter: field.textUpTo(2000),
};

export const Shop = defineEntity({
  name: 'shop',
  noun: 'shop',
  schema: z.object({ id: field.id, ...shopFields }),
  reach: everyone,
});
export type Shop = RowOf<typeof Shop>;

export function shopOf(rows: Rows): Shop {
  const [shop] = rows.all(Shop);
  if (!shop) throw notFound('shop');
  return shop;
}

/** The shop's own calendar day at an instant. */
export const shopDay = (rows: Rows, instant: string) =>
  localDay(instant, shopOf(rows).timezone);

export const hoursOf = (shop: Shop) => JSON.parse(shop.hoursJson) as WeekHours;

export const hoursOn = (shop: Shop, day: string): TimeSpan | null =>
  hoursOf(shop)[weekdayOf(day)] ?? null;

export function isOpenAt(shop: Shop, instant: string): boolean {
  const hours = hoursOn(shop, localDay(instant, shop.timezone));
  const time = localTime(instant, shop.timezone);
  return hours !== null && hours.from <= time && time < hours.to;
}
