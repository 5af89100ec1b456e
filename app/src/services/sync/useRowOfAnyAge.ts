import type { Entity, Row } from '@pilotlight/domain';
import { useState } from 'react';
import { useRow } from './rowHooks';
import { recordsOf, useOlderRecords } from './useOlderRecords';

/** A row from the device, or else borrowed from the server. Key the component by the row's id. */
export function useRowOfAnyAge<R extends Row>(entity: Entity<R>, id: string) {
  const row = useRow(entity, id);
  // Once borrowed, the row is there, and giving it back for that reason would lose it again.
  const [borrows, setBorrows] = useState(false);
  if (!row && !borrows) setBorrows(true);
  const { status } = useOlderRecords(
    borrows ? recordsOf(entity, 'id', id) : null,
  );
  return { row, status };
}
