import { publicRoute } from './route';

/** A public page's script has an address of its own, since the content security policy allows none inline. */
export const scriptRoute = ({
  source,
  ...terms
}: {
  path: string;
  summary: string;
  source: string;
}) =>
  publicRoute({
    ...terms,
    method: 'get',
    kind: 'page',
    async handle({ response }) {
      response
        .set('Cache-Control', 'public, max-age=3600')
        .type('js')
        .send(source);
    },
  });
