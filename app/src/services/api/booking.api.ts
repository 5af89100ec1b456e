import { api } from '.';

export const bookingApi = {
  /** Until the server has a public address, the origin is one that only staff may be able to reach. */
  site: () => api.get<{ origin: string; isPublic: boolean }>('/booking-page'),
  rename: (bookingSlug: string) => api.put('/booking-page', { bookingSlug }),
};
