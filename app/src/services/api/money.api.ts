import type { Period, Taking } from '@pilotlight/domain';
import type { ApiClient } from './client';

export const moneyApi = (api: ApiClient) => ({
  takings: (params: Period, signal?: AbortSignal) =>
    api.get<{ takings: Taking[] }>('/money/takings', { params, signal }),
});
