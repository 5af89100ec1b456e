import type { Taking, TakingsPeriod } from '@pilotlight/domain';
import type { ApiClient } from './client';

export const moneyApi = (api: ApiClient) => ({
  takings: (params: TakingsPeriod, signal?: AbortSignal) =>
    api.get<{ takings: Taking[] }>('/money/takings', { params, signal }),
});
