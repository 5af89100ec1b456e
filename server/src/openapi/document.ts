import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { productName } from '@pilotlight/domain';
import * as z from 'zod';
import type { Route } from '../http/route';
import { answers, bodies, refusal, rowSchemas } from './schemas';

type RequestTerms = NonNullable<RouteConfig['request']>;

const keyOf = ({ method, path }: Route) => `${method} ${path}`;

function bodyOf(route: Route): RequestTerms['body'] {
  if (route.bytes) {
    return {
      required: true,
      description: `Up to ${route.bytes} bytes.`,
      content: { 'application/octet-stream': { schema: {} } },
    };
  }
  if (route.kind === 'page' && route.body) {
    // A form forgives any value with `catch`, which only zod itself can describe.
    const schema: object = z.toJSONSchema(route.body, { io: 'input' });
    return {
      content: {
        'application/x-www-form-urlencoded': { schema: { ...schema } },
      },
    };
  }
  const schema = bodies[keyOf(route)] ?? route.body;
  return (
    schema && { required: true, content: { 'application/json': { schema } } }
  );
}

function responsesOf(route: Route): RouteConfig['responses'] {
  if (route.kind === 'page')
    return { default: { description: 'A page for a browser.' } };
  const schema = answers[keyOf(route)];
  return {
    200: {
      description: 'Done.',
      content: schema && { 'application/json': { schema } },
    },
    default: {
      description: 'Refused, or failed.',
      content: { 'application/json': { schema: refusal } },
    },
  };
}

function operationOf(route: Route): RouteConfig {
  const { method, path, summary, access } = route;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description:
      access === 'public' || access === 'signedIn'
        ? undefined
        : `Needs the permission ${access}.`,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ accessToken: [] }],
    request: {
      params: route.params as RequestTerms['params'],
      query: route.query as RequestTerms['query'],
      body: bodyOf(route),
    },
    responses: responsesOf(route),
  };
}

/** Describes the API from the very schemas that check its requests. */
export function describeApi(routes: readonly Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(operationOf(route));
  return new OpenApiGeneratorV31([
    ...rowSchemas,
    ...registry.definitions,
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: `${productName} API`, version: '1' },
  });
}
