import type { DayCount, Period } from '@pilotlight/domain';
import { api } from '.';

export const dispatchApi = {
  dayCounts: (params: Period, signal: AbortSignal) =>
    api.get<{ days: DayCount[] }>('/dispatch/counts', { params, signal }),

  jobsOn: (date: string) => ({ path: '/dispatch/jobs', params: { date } }),
};
