/** The person has refused access. `reason` is ready to show. */
export interface Denied {
  status: 'denied';
  reason: string;
}

/** Access was not the trouble, so trying again may work. */
export interface Failed {
  status: 'failed';
  reason: string;
}

export const denied = (reason: string): Denied => ({
  status: 'denied',
  reason,
});

export const failed = (reason: string): Failed => ({
  status: 'failed',
  reason,
});
