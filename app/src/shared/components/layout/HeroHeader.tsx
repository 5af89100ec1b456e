import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { useIsWide } from '../../hooks/useIsWide';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Row, Stack } from './Stack';

export interface Figure {
  label: string;
  value: string | number;
  /** Opens the rows behind the figure. */
  onPress?: Action;
}

interface Props {
  /** The one figure that matters most, written large. */
  headline?: Figure;
  figures: readonly Figure[];
  /** Above the figures, such as a `DayStepper`. */
  children?: ReactNode;
}

// Three sums in the thousands share a small phone's row only in smaller type.
const roomyFrom = 420;
const longFigure = '$1,000.00'.length;

/** The figures of a blue header. Give it to a `Screen` as `hero`. */
export function HeroHeader({ headline, figures, children }: Props) {
  const roomy = useIsWide(roomyFrom);
  const crowded =
    !roomy &&
    figures.length > 2 &&
    figures.some(({ value }) => String(value).length >= longFigure);
  return (
    <Stack style={styles.hero}>
      {children}
      {headline && <FigureTile {...headline} size="display" />}
      <Row wrap align="stretch">
        {figures.map(figure => (
          <FigureTile
            key={figure.label}
            {...figure}
            size={crowded ? 'strong' : 'heading'}
          />
        ))}
      </Row>
    </Stack>
  );
}

function FigureTile({
  label,
  value,
  onPress,
  size,
}: Figure & { size: 'display' | 'heading' | 'strong' }) {
  const tile = {
    'aria-label': `${label}: ${value}`,
    style: size !== 'display' && styles.tile,
    children: (
      <>
        <Text variant="caption" tone="onBrandMuted">
          {label}
        </Text>
        <Text variant={size} tone="onBrand" numeric>
          {value}
        </Text>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...tile} onPress={onPress} />
  ) : (
    <View {...tile} accessible role="group" />
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    gap: space.xxs,
    padding: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.onBrandPanel,
  },
});
