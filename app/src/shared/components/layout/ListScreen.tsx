import { useIsWide } from '../../hooks/useIsWide';
import { ChoiceChips } from '../ui/ChoiceChips';
import type { Choice } from '../ui/Option';
import { SearchBox, type SearchBoxProps } from '../ui/SearchBox';
import { RecordList, type RecordListProps } from './RecordList';
import { Screen, type ScreenProps } from './Screen';

interface Props<Item, Filter>
  extends Omit<ScreenProps, 'children' | 'scroll'>, RecordListProps<Item> {
  search?: SearchBoxProps;
  /** The first option is the list at rest. */
  filter?: Choice<Filter>;
}

/** A screen that is one list, under a pinned search box and filter chips. */
export function ListScreen<Item extends { id: string }, Filter>({
  search,
  filter,
  pinned,
  ...props
}: Props<Item, Filter>) {
  const wide = useIsWide();
  const atRest = filter?.options[0];

  function clear() {
    search?.onChange('');
    if (atRest) filter.onChange(atRest.value);
  }

  return (
    <Screen
      {...props}
      scroll={false}
      pinned={
        (pinned || search || filter) && (
          <>
            {pinned}
            {search && <SearchBox {...search} />}
            {filter && <ChoiceChips scroll={!wide} {...filter} />}
          </>
        )
      }
    >
      <RecordList
        // Another filter is another list, which starts at its top.
        key={String(filter?.value)}
        filtered={!!search?.value.trim() || filter?.value !== atRest?.value}
        query={search?.value}
        onClearFilters={clear}
        {...props}
      />
    </Screen>
  );
}
