import * as z from 'zod';
import { raiseAlert } from '../alerts';
import {
  derivedId,
  field,
  invalid,
  perform,
  type Change,
  type Rows,
} from '../core';
import {
  addAddress,
  addCustomer,
  addressFields,
  applianceFields,
  applianceName,
  customerFields,
} from '../customers';
import { addMs, formatDate, msPerHour } from '../dates';
import {
  bookingsOn,
  isSameWindow,
  isWindowOpen,
  isWindowPast,
  takesJobs,
  windowRoom,
  windowsFrom,
  type DayWindow,
} from '../dispatch';
import { addAppliance, arrivalWindows, bookJob, Job } from '../jobs';
import { User } from '../people';
import { dialableNumber, phoneNumber } from '../phones';
import { shopDay, shopFields, shopOf } from '../shop';

export const bookingPagePath = (slug: string) => `/book/${slug}`;

export const bookingLinkInput = z.object({
  bookingSlug: shopFields.bookingSlug,
});

export const mostProblemLength = 2000;
export const requestDaysAhead = 21;
/** The office has to see a request and send someone before its window ends. */
const noticeMs = 2 * msPerHour;

const windowsAhead = (rows: Rows, now: string): DayWindow[] =>
  windowsFrom(shopDay(rows, now), requestDaysAhead);

function takesRequests(rows: Rows, when: DayWindow, now: string): boolean {
  const shop = shopOf(rows);
  const soonest = addMs(now, noticeMs);
  if (!isWindowOpen(shop, when) || isWindowPast(shop, when, soonest))
    return false;
  // A new shop has given nobody capacity yet, and still wants its first requests.
  return (
    windowRoom(bookingsOn(rows, when.date), when) > 0 ||
    !rows.all(User).some(takesJobs)
  );
}

/** The open windows with room, soonest first. */
export const requestableWindows = (rows: Rows, now: string) =>
  windowsAhead(rows, now).filter(when => takesRequests(rows, when, now));

/** A day and window as one value of a form, such as `2027-01-12/AM`. */
export const windowValue = ({ date, window }: DayWindow) => `${date}/${window}`;

const chooseATime = 'Choose a day and time.';
const dayWindow = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d\/[AP]M$/, chooseATime)
  .transform(value => ({ date: value.slice(0, 10), window: value.slice(11) }))
  .pipe(z.object({ date: z.string(), window: z.enum(arrivalWindows) }));

/** What a visitor types on the booking page. */
export const visitRequest = z.object({
  type: field.label.min(1, 'Choose the appliance.'),
  brand: applianceFields.brand,
  problem: field.textUpTo(mostProblemLength).min(1, 'Tell us what is wrong.'),
  when: dayWindow,
  name: field.label.min(1, 'Enter your name.'),
  phone: phoneNumber.refine(
    dialableNumber,
    'Enter a phone number with its area code.',
  ),
  email: customerFields.email,
  address: field.line.min(1, 'Enter the address of the appliance.'),
  lat: addressFields.lat,
  lng: addressFields.lng,
});
export type VisitRequest = z.output<typeof visitRequest>;

/**
 * Puts a request in the tray, once per id. It always makes a new customer: anyone can type any
 * phone number, so only staff may decide that it belongs to someone whom the shop knows.
 */
export function requestVisit(
  change: Change,
  jobId: string,
  request: VisitRequest,
): Job {
  const repeated = change.find(Job, jobId);
  if (repeated) return repeated;

  const { name, phone, email, address, lat, lng, type, brand, problem, when } =
    request;
  if (!shopOf(change).bookingOpen)
    throw invalid('We are not taking bookings online at the moment.');
  const isAhead = windowsAhead(change, change.at).some(other =>
    isSameWindow(other, when),
  );
  if (!isAhead || !takesRequests(change, when, change.at))
    throw invalid('That time is no longer free. Choose another.', 'when');

  const customerId = derivedId(jobId, 'customer');
  const addressId = derivedId(jobId, 'address');
  const applianceId = derivedId(jobId, 'appliance');
  perform(change, addCustomer, {
    id: customerId,
    name,
    phones: [phone],
    email,
  });
  perform(change, addAddress, {
    id: addressId,
    customerId,
    line: address,
    lat,
    lng,
  });
  perform(change, addAppliance, {
    id: applianceId,
    customerId,
    addressId,
    type,
    brand,
  });
  perform(change, bookJob, {
    id: jobId,
    customerId,
    addressId,
    applianceId,
    problem,
    ...when,
    source: 'booking',
  });
  raiseAlert(change, {
    to: 'dispatch',
    title: `Online booking from ${name}`,
    body: `${applianceName(request)} · ${formatDate(when.date, 'ddd, MMM D')}, ${when.window} · ${problem}`,
    topic: 'job',
    recordId: jobId,
    customerId,
    // Nobody may be looking at the board, and today cannot wait.
    urgent: when.date === shopDay(change, change.at),
  });
  return change.get(Job, jobId);
}
