import type { DragGuard } from './dragGuard.types';

/** On a phone, an active gesture already stops the scrolling and presses under it. */
export const guardDrag: DragGuard = () => () => {};
