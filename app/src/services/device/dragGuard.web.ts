import type { DragGuard } from './dragGuard.types';

export const guardDrag: DragGuard = drag => {
  const listening = new AbortController();
  const { signal } = listening;
  // A browser waits for this listener only if it was there before the touch began.
  window.addEventListener(
    'touchmove',
    event => drag.isActive() && event.cancelable && event.preventDefault(),
    { passive: false, capture: true, signal },
  );
  window.addEventListener(
    'contextmenu',
    event => drag.isActive() && event.preventDefault(),
    { signal },
  );
  window.addEventListener(
    'keydown',
    event => event.key === 'Escape' && drag.cancel(),
    { signal },
  );

  // A browser follows the end of a drag with a click. One made by a key has no detail.
  let wasDragged = false;
  window.addEventListener('pointerup', () => (wasDragged = drag.hasMoved()), {
    capture: true,
    signal,
  });
  window.addEventListener(
    'click',
    event => wasDragged && event.detail > 0 && event.stopPropagation(),
    { capture: true, signal },
  );

  return () => listening.abort();
};
