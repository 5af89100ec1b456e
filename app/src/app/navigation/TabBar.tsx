import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../shared/components';
import { Menu, MenuCount, useCanOpen } from '../../shared/navigation';
import { colors, radius, space, tabBarHeight } from '../../theme';
import { bookingScreen, type Tab } from './tabs';

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }) {
  const menu = use(Menu);
  const canBook = useCanOpen()(bookingScreen);
  const middle = Math.floor(tabs.length / 2);

  function drawTab({ screen, label, icon, activeIcon }: Tab) {
    const active = state.routes[state.index]?.name === screen;
    const tone = active ? 'brand' : 'muted';
    return (
      <View key={screen} style={styles.tab}>
        <Touchable
          aria-label={label}
          aria-current={active && 'page'}
          accessibilityState={{ selected: active }}
          onPress={() =>
            navigation.navigate(screen, undefined, { merge: true })
          }
          style={styles.slot}
        >
          <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
          <Text
            variant="tiny"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Touchable>
        {screen === 'More' && (
          <View style={styles.count}>
            <MenuCount items={menu} />
          </View>
        )}
      </View>
    );
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.slice(0, middle).map(drawTab)}
      {canBook && (
        <Touchable
          aria-label="Book a job"
          onPress={() => navigation.navigate(bookingScreen)}
          style={styles.slot}
        >
          <View style={styles.plus}>
            <Icon name="add" size={28} tone="onBrand" />
          </View>
        </Touchable>
      )}
      {tabs.slice(middle).map(drawTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, flexDirection: 'row' },
  slot: {
    flex: 1,
    minHeight: tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  plus: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand.solid,
    boxShadow: `0 3px 8px ${colors.brand.solid}55`,
  },
  count: {
    position: 'absolute',
    top: space.xxs,
    left: '55%',
    pointerEvents: 'none',
  },
});
