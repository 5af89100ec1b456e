import { startTransition, useEffect, useState } from 'react';

/** False until the component's first frame, so that it can leave for later whatever starts out of sight. */
export function useIsDrawn() {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setIsDrawn(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
