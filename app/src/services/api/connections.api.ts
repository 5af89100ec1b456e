import type { SavedConnections, ServiceName } from '@pilotlight/domain';
import { api } from '.';

export const connectionsApi = {
  list: () => api.get<SavedConnections>('/connections'),
  save: (service: ServiceName, settings: object) =>
    api.put(`/connections/${service}`, settings),
  remove: (service: ServiceName) => api.delete(`/connections/${service}`),
  test: (service: ServiceName) => api.post(`/connections/${service}/test`),
  testTextBack: (to: string) => api.post('/leads/test-text-back', { to }),
};
