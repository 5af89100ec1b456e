/** Keeps the page still under a drag, and lets Escape end it, until the returned function is called. */
export type DragGuard = (drag: {
  isActive(): boolean;
  hasMoved(): boolean;
  cancel(): void;
}) => () => void;
