import { Refusal } from '@pilotlight/domain';
import { publicRoute } from './route';

export const health = publicRoute({
  method: 'get',
  path: '/health',
  summary: 'Answers 200 when the server is ready',
  async handle({ services }) {
    await services.database.pool.query('select').catch(() => {
      throw new Refusal(503, 'unavailable', 'The database cannot be reached.');
    });
    return { service: 'pilotlight', status: 'ok' };
  },
});
