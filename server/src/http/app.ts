import { checked, demand, limits } from '@pilotlight/domain';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, {
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import { constants } from 'node:zlib';
import type { Services } from '../services';
import { answerErrors, noSuchAddress } from './errors';
import type { Caller, Route } from './route';
import { securityHeaders, webApp } from './webApp';

export type Authenticate = (
  services: Services,
  request: Request,
) => Promise<Caller>;

const publicBodyBytes = 64 * 1024;

function bodyParserFor({
  kind,
  bytes,
  access,
  largeBody,
}: Route): RequestHandler {
  const anyType = () => true;
  if (bytes) return express.raw({ type: anyType, limit: bytes });
  if (kind === 'page') return express.urlencoded({ limit: publicBodyBytes });
  // Another site's form cannot send this content type, which is what protects the sign-in cookie.
  return express.json({
    limit:
      access === 'public' && !largeBody ? publicBodyBytes : limits.bodyBytes,
  });
}

function handlersFor(
  route: Route,
  services: Services,
  authenticate: Authenticate,
): RequestHandler[] {
  const admit: RequestHandler = async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    if (route.access !== 'public') {
      const caller = await authenticate(services, request);
      if (route.access !== 'signedIn') demand(caller, route.access);
      response.locals.caller = caller;
    }
    next();
  };
  const answer: RequestHandler = async (request, response) => {
    const result = await route.handle({
      caller: response.locals.caller ?? null,
      params: route.params && checked(route.params, request.params),
      query: route.query && checked(route.query, request.query),
      body: route.body && checked(route.body, request.body ?? {}),
      services,
      request,
      response,
    });
    if (!response.headersSent) response.json(result ?? {});
  };
  // A stranger is turned away before their body is read.
  return [admit, bodyParserFor(route), answer];
}

/** Logs a route's pattern and never its address, which can hold a token or a search. */
const logRequests =
  ({ log }: Services): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('finish', () =>
      log.debug({
        method: request.method,
        route: String(request.route?.path),
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      }),
    );
    next();
  };

export function createApp(
  services: Services,
  routes: readonly Route[],
  authenticate: Authenticate,
): Express {
  const app = express()
    .set('trust proxy', services.config.trustProxy)
    .set('etag', false);
  app.use(
    logRequests(services),
    securityHeaders(services.config),
    cookieParser(),
  );
  // The lightest levels: most of the saving, for a fraction of the time.
  app.use(
    compression({
      level: 1,
      threshold: 4096,
      chunkSize: 128 * 1024,
      brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 0 } },
    }),
  );
  for (const route of routes) {
    app[route.method](
      route.path,
      handlersFor(route, services, authenticate),
      answerErrors(services.log, route.kind),
    );
  }
  app.use(webApp(services.config));
  app.use((_request, _response, next) => next(noSuchAddress()));
  app.use(answerErrors(services.log));
  return app;
}
