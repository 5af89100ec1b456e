import { randomUUID } from 'node:crypto';
import SwaggerParser from '@apidevtools/swagger-parser';
import { rulebook } from '@pilotlight/domain';
import { call, queued, succeeded } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { routes } from '../server';
import { answers, payloadName, rowName } from './schemas';

const server = serverForThisFile();
const description = async () =>
  succeeded(await call(`${server.url}/openapi.json`, 'GET'));
const fieldsOf = (schema: any): string[] =>
  schema?.in ? fieldsOf(schema.in) : Object.keys(schema?.shape ?? {});

test('the description is valid OpenAPI, with no broken reference', async () => {
  await expect(
    SwaggerParser.validate(await description(), {
      resolve: { external: false },
    }),
  ).resolves.toMatchObject({ openapi: '3.1.0' });
});

test('it has every route, with its parameters, body and access', async () => {
  const { paths } = await description();
  for (const { method, path, params, query, body, bytes, access } of routes) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method];
    const parametersIn = (place: string) =>
      (operation.parameters ?? [])
        .filter(each => each.in === place)
        .map(({ name }) => name);
    expect({
      path,
      params: parametersIn('path'),
      inAddress: parametersIn('path').map(name => `:${name}`),
      query: parametersIn('query'),
      hasBody: !!operation.requestBody,
      needsToken: operation.security.length > 0,
    }).toEqual({
      path,
      params: fieldsOf(params),
      inAddress: [...(path.match(/:\w+/g) ?? [])],
      query: fieldsOf(query),
      hasBody: !!(body || bytes),
      needsToken: access !== 'public',
    });
  }
});

test('it has every field of every row and payload', async () => {
  const { schemas } = (await description()).components;
  for (const entity of rulebook.entities)
    expect(Object.keys(schemas[rowName(entity)].properties)).toEqual(
      entity.fields,
    );
  for (const rule of rulebook.rules)
    expect(Object.keys(schemas[payloadName(rule)].properties ?? {})).toEqual(
      fieldsOf(rule.input),
    );
  expect(schemas.PaymentCreate).toMatchObject({
    required: ['id', 'documentId', 'method', 'amountCents'],
    properties: {
      amountCents: { type: 'integer', minimum: 1 },
      method: { enum: ['cash', 'check', 'card'] },
    },
  });
  expect(schemas.Job.properties).toMatchObject({
    date: { format: 'date' },
    updatedAt: { format: 'date-time' },
    techId: { type: ['string', 'null'] },
  });
});

test('real answers are as described', async () => {
  const shop = await signUpShop(server);
  const { owner } = shop;
  const invoice = await shop.bill({ jobId: (await shop.book()).id });
  const real = {
    'post /auth/signup': owner.session,
    'post /users': (
      await owner.post('/users', {
        name: 'Lee',
        email: `${randomUUID()}@example.com`,
        password: randomUUID(),
      })
    ).body,
    'post /outbox': (
      await owner.post('/outbox', {
        items: [queued(cash(invoice.id, 100)), {}],
      })
    ).body,
    'get /sync': await owner.pull(),
    'get /records/:entity': (
      await owner.get(`/records/document?value=${invoice.id}`)
    ).body,
  };
  for (const [name, answer] of Object.entries(real))
    expect(answers[name].parse(answer)).toEqual(answer);
});
