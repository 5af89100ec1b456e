import { memo, useEffect } from 'react';
import { useDropZone } from '../../drag/context';
import { DragScrollView } from '../../drag/DragScrollView';
import { DayStrip, type DayStripProps } from '../DayStrip';
import { DayTile, type DayTileProps } from '../DayTile';

const dwellMs = 700;

/** Takes a drop, and opens its day when a job is held over it. */
const DroppableDay = memo((props: DayTileProps) => {
  const { date, selected, onSelect } = props;
  const { ref, aimedAt } = useDropZone('day', { date });
  useEffect(() => {
    if (!aimedAt || selected) return;
    const timer = setTimeout(() => onSelect(date), dwellMs);
    return () => clearTimeout(timer);
  }, [aimedAt, selected, date, onSelect]);
  return <DayTile {...props} ref={ref} aimedAt={aimedAt} />;
});

export const BoardDays = memo((props: DayStripProps) => (
  <DayStrip {...props} Tile={DroppableDay} Scroller={DragScrollView} />
));
