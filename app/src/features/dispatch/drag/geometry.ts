export interface Pointer {
  x: number;
  y: number;
}

export interface Box extends Pointer {
  width: number;
  height: number;
}

export const contains = (box: Box | undefined, { x, y }: Pointer) =>
  !!box &&
  x >= box.x &&
  x < box.x + box.width &&
  y >= box.y &&
  y < box.y + box.height;

const edgeDepth = 48;

/** From -1 at the very start of a box to 1 at its very end, and 0 away from both. */
export function edgePull(
  box: Box,
  pointer: Pointer,
  horizontal: boolean,
): number {
  if (!contains(box, pointer)) return 0;
  const [at, size] = horizontal
    ? [pointer.x - box.x, box.width]
    : [pointer.y - box.y, box.height];
  const depth = Math.min(edgeDepth, size / 10);
  if (at < depth) return at / depth - 1;
  return Math.max(0, 1 - (size - at) / depth);
}
