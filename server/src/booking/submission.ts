import {
  derivedId,
  field,
  invalid,
  Refusal,
  requestVisit,
  visitRequest,
  type VisitRequest,
} from '@pilotlight/domain';
import * as z from 'zod';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { isFormToken } from './formToken';

/** Enough for a property manager with a building's worth of repairs. */
export const requestsPerNetwork: RateLimit = {
  name: 'booking by network',
  most: 30,
  perSeconds: 3600,
};
export const requestsPerShop: RateLimit = {
  name: 'booking by shop',
  most: 200,
  perSeconds: 3600,
};

const asTyped = z.string().catch('');

/** Never fails, so that whatever was sent can be shown again beside its errors. */
export const typedForm = z.object({
  type: asTyped,
  brand: asTyped,
  problem: asTyped,
  when: asTyped,
  name: asTyped,
  phone: asTyped,
  email: asTyped,
  address: asTyped,
  lat: asTyped,
  lng: asTyped,
  token: asTyped,
  /** People cannot see this field, so only a program fills it. */
  referral: asTyped,
});
export type TypedForm = z.infer<typeof typedForm>;

const position = z.object({
  lat: z.coerce.number().pipe(field.latitude),
  lng: z.coerce.number().pipe(field.longitude),
});

function readRequest(typed: TypedForm): VisitRequest {
  // A visitor could not put a bad position right, so it is dropped.
  const place = (typed.lat && typed.lng && position.safeParse(typed).data) || {
    lat: null,
    lng: null,
  };
  const { data, error } = visitRequest.safeParse({
    ...typed,
    ...place,
    problem: typed.problem.replaceAll('\r\n', '\n'),
  });
  if (data) return data;
  const faults = error.issues.map(issue => [
    String(issue.path[0]),
    issue.message,
  ]);
  throw new Refusal(
    400,
    'invalid',
    'Check the fields marked in red.',
    Object.fromEntries(faults),
  );
}

/** Books what a visitor asked for, or refuses with words that the visitor can act on. */
export async function submit(
  { secrets, rateLimits, writer }: Services,
  shopId: string,
  network: string,
  typed: TypedForm,
): Promise<VisitRequest> {
  const request = readRequest(typed);
  if (typed.referral || !(await isFormToken(secrets, shopId, typed.token)))
    throw invalid('This page had gone out of date. Please send it again.');
  await rateLimits.spend(requestsPerNetwork, `${shopId} ${network}`);
  await rateLimits.spend(requestsPerShop, shopId);
  // The same form with the same answers is the same job. Going back to book a second appliance is not.
  const jobId = derivedId(typed.token, JSON.stringify(request));
  await writer.change(onBehalfOf(shopId), change =>
    requestVisit(change, jobId, request),
  );
  return request;
}
