import { api } from '.';

export const jobsApi = {
  textOnMyWay: (jobId: string) => api.post(`/jobs/${jobId}/on-my-way`),
};
