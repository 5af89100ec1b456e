/** Thrown by a read that needs rows which are still on disk, so that nothing is ever worked out from some of them. */
export class StillOnDisk extends Error {
  constructor(readonly loading: Promise<unknown>) {
    super('The shop is still opening. Try again in a moment.');
  }
}

/** Runs `work` at once, and again whenever it has had to wait for rows. */
export async function withRowsLoaded<T>(work: () => T): Promise<T> {
  for (;;) {
    try {
      return work();
    } catch (error) {
      if (!(error instanceof StillOnDisk)) throw error;
      await error.loading;
    }
  }
}

/** For a component, which then waits at the nearest `Suspense`. */
export function orSuspend<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof StillOnDisk ? error.loading : error;
  }
}
