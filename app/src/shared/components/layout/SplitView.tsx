import { use, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Frame } from './Frame';

interface Props {
  list: ReactNode;
  /** A whole `Screen`, or nothing while no record is chosen. */
  detail: ReactNode;
  placeholder: EmptyStateProps;
}

/** A list with its detail beside it. A phone shows only the list. */
export function SplitView({ list, detail, placeholder }: Props) {
  const wide = useIsWide();
  const frame = use(Frame);
  const embedded = useMemo(
    () => ({ ...frame, hasBack: false, banner: null }),
    [frame],
  );
  return (
    <View style={styles.split}>
      <View style={wide ? styles.side : styles.rest}>{list}</View>
      {wide && (
        <View style={styles.rest}>
          <Frame value={embedded}>
            {detail || <EmptyState tone="neutral" {...placeholder} />}
          </Frame>
        </View>
      )}
    </View>
  );
}

/** Opens a record beside the list where there is room, else by `openScreen`. */
export function useSplitSelection(openScreen: (id: string) => void) {
  const wide = useIsWide();
  const [id, setId] = useState<string>();
  return {
    selectedId: wide ? id : undefined,
    open: (next: string) => (wide ? setId(next) : openScreen(next)),
    close: () => setId(undefined),
  };
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: {
    width: '34%',
    minWidth: 380,
    maxWidth: 480,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  rest: { flex: 1 },
});
