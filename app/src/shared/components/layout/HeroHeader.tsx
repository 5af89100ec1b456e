import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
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

/** The figures of a blue header. Give it to a `Screen` as `hero`. */
export function HeroHeader({ headline, figures, children }: Props) {
  return (
    <Stack style={styles.hero}>
      {children}
      {headline && <FigureTile {...headline} large />}
      <Row wrap align="stretch">
        {figures.map(figure => (
          <FigureTile key={figure.label} {...figure} />
        ))}
      </Row>
    </Stack>
  );
}

function FigureTile({
  label,
  value,
  onPress,
  large,
}: Figure & { large?: boolean }) {
  const tile = {
    'aria-label': `${label}: ${value}`,
    style: !large && styles.tile,
    children: (
      <>
        <Text variant="caption" tone="onBrandMuted">
          {label}
        </Text>
        <Text variant={large ? 'display' : 'heading'} tone="onBrand" numeric>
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
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.onBrandPanel,
  },
});
