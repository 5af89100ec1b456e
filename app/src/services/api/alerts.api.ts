import { api } from '.';

export const alertsApi = {
  pushToken: () => api.get<{ token: string }>('/alerts/push-token'),
};
