import { html, Refusal } from '@pilotlight/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { refusalFrom } from '../store';
import { sendPage } from './page';
import { TooManyRequests } from './rateLimits';

/** As Express and its body parsers throw them. */
interface HttpError extends Error {
  status?: number;
  type?: string;
  limit?: number;
}

function malformedRequest({
  status = 500,
  type,
  limit,
  message,
}: HttpError): Refusal | undefined {
  if (status < 400 || status >= 500) return undefined;
  if (type === 'entity.parse.failed')
    return new Refusal(
      400,
      'malformed_json',
      'The request’s body is not valid JSON.',
    );
  if (type === 'entity.too.large')
    return new Refusal(
      413,
      'too_large',
      `The request’s body is too large. The limit is ${limit} bytes.`,
    );
  return status === 404
    ? noSuchAddress()
    : new Refusal(
        status,
        'bad_request',
        `The request cannot be read: ${message}.`,
      );
}

export const noSuchAddress = () =>
  new Refusal(404, 'not_found', 'There is nothing at this address.');

export const answerErrors =
  (log: Logger, kind?: 'page'): ErrorRequestHandler =>
  (error: HttpError, request, response, _next) => {
    let refusal =
      error instanceof Refusal
        ? error
        : (refusalFrom(error) ?? malformedRequest(error));
    if (!refusal) {
      log.error({ err: error, route: request.route?.path }, 'A request failed');
      refusal = new Refusal(
        500,
        'server_error',
        'Something went wrong on the server. Try again.',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (refusal instanceof TooManyRequests)
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    response.status(refusal.status);
    if (kind === 'page')
      sendPage(response, {
        title: 'Sorry',
        body: html`<section class="card"><p>${refusal.message}</p></section>`,
      });
    else response.type('json').json({ error: refusal });
  };
