import type { Period, Taking } from '@pilotlight/domain';
import { api } from '.';

export const moneyApi = {
  takings: (params: Period, signal?: AbortSignal) =>
    api.get<{ takings: Taking[] }>('/money/takings', { params, signal }),
};
