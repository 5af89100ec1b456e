import type { HistoryFilter, HistoryPage } from '@pilotlight/domain';
import { api } from '.';

export const historyApi = {
  page: (params: HistoryFilter & { before?: string }, signal: AbortSignal) =>
    api.get<HistoryPage>('/history', { params, signal }),
};
