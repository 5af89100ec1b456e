import type { DragGuard } from './dragGuard.types';

/** On a phone, an active gesture already stops the scroll views under it. */
export const guardDrag: DragGuard = () => () => {};
