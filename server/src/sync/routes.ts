import { field, longestWaitSeconds, outboxInput } from '@pilotlight/domain';
import * as z from 'zod';
import { route } from '../http/route';
import { livePull } from './livePull';
import { applyOutbox } from './outbox';
import { pageAsJson } from './page';

const pageRows = 5000;

export const pushOutbox = route({
  method: 'post',
  path: '/outbox',
  summary: 'Apply queued writes in order',
  access: 'signedIn',
  body: outboxInput,
  handle: async ({ caller, body, services }) => ({
    results: await applyOutbox(services, caller, body.items),
  }),
});

export const pullChanges = route({
  method: 'get',
  path: '/sync',
  summary: 'Fetch what has changed since a cursor',
  access: 'signedIn',
  query: z.object({
    since: z
      .string()
      .optional()
      .describe(
        'The last cursor. Without one that still holds, the answer is a reset.',
      ),
    wait: z.coerce
      .number()
      .min(0)
      .default(0)
      .describe(`Seconds to wait for a change, up to ${longestWaitSeconds}.`),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(pageRows)
      .default(pageRows)
      .describe('Changed rows in a page.'),
    queuedSince: field.instant
      .optional()
      .describe('A reset carries the receipts of items queued from then on.'),
  }),
  async handle({ caller, query, services, response }) {
    const patience = new AbortController();
    const giveUp = () => patience.abort(null);
    const timer = setTimeout(
      giveUp,
      Math.min(query.wait, longestWaitSeconds) * 1000,
    );
    response.on('close', giveUp).on('close', () => clearTimeout(timer));
    if (query.wait === 0) giveUp();
    response
      .type('json')
      .send(
        pageAsJson(await livePull(services, caller, query, patience.signal)),
      );
  },
});
