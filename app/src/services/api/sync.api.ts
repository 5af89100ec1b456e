import type { ItemResult, OutboxItem, SyncPage } from '@pilotlight/domain';
import type { ApiClient } from './client';

export const syncApi = (api: ApiClient) => ({
  push: (items: OutboxItem[]) =>
    api.post<{ results: ItemResult[] }>('/outbox', { items }),

  pull: (
    params: { since?: string; wait: number; queuedSince: string },
    signal?: AbortSignal,
  ) => api.get<SyncPage>('/sync', { params, signal }),
});

export type SyncApi = ReturnType<typeof syncApi>;
