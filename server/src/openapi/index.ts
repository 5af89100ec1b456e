import { publicRoute, type Route } from '../http/route';
import { describeApi } from './document';

/** These routes, and one more that describes them all. */
export function withDescription(routes: readonly Route[]): Route[] {
  let description: string | undefined;
  const all: Route[] = [
    ...routes,
    publicRoute({
      method: 'get',
      path: '/openapi.json',
      summary: 'Describe this API, in OpenAPI 3.1',
      async handle({ response }) {
        description ??= JSON.stringify(describeApi(all));
        response.type('json').send(description);
      },
    }),
  ];
  return all;
}
