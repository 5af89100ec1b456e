export const msPerMinute = 60_000;
export const msPerHour = 60 * msPerMinute;
export const msPerDay = 24 * msPerHour;

export const addMs = (instant: string, ms: number) =>
  new Date(Date.parse(instant) + ms).toISOString();

/** A device's or a service's clock can run ahead, and must not date anything in the future. */
export const notAfter = (limit: string, instant = limit) =>
  instant < limit ? instant : limit;
