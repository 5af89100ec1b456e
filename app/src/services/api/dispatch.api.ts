import type { DayCount } from '@pilotlight/domain';
import { api } from '.';

export const dispatchApi = {
  dayCounts: (params: { from: string; to: string }, signal: AbortSignal) =>
    api.get<{ days: DayCount[] }>('/dispatch/counts', { params, signal }),

  jobsOn: (date: string) => ({ path: '/dispatch/jobs', params: { date } }),
};
