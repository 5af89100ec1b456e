import { api } from '.';

/** A photo on one bar of signal takes far longer than an ordinary call. */
const timeout = 120_000;

export const photosApi = {
  upload: (id: string, bytes: ArrayBuffer, signal: AbortSignal) =>
    api.put(`/photos/${id}`, bytes, {
      signal,
      timeout,
      headers: { 'Content-Type': 'application/octet-stream' },
    }),

  download: (id: string, signal: AbortSignal) =>
    api.get<Blob>(`/photos/${id}`, { signal, timeout, responseType: 'blob' }),
};
