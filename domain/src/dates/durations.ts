export const msPerMinute = 60_000;
export const msPerHour = 60 * msPerMinute;
export const msPerDay = 24 * msPerHour;

export const addMs = (instant: string, ms: number) =>
  new Date(Date.parse(instant) + ms).toISOString();
