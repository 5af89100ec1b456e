import { productName } from '@pilotlight/domain';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIndicator } from '../../features/sync';
import {
  BrandMark,
  Button,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../shared/components';
import {
  Menu,
  MenuCount,
  useCanOpen,
  type MenuItem,
} from '../../shared/navigation';
import { colors, radius, space, touchTarget } from '../../theme';
import { openTab } from './reroute';
import { bookingScreen, homeRoute, type Tab } from './tabs';
import { useTopBarExtras } from './useTopBarExtras';

export function TopBar({
  tabs,
  state,
}: {
  tabs: Tab[];
  state: NavigationState;
}) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const menu = use(Menu);
  const canBook = useCanOpen()(bookingScreen);
  const extras = useTopBarExtras();

  const links = [...tabs.slice(0, -1), ...extras, ...tabs.slice(-1)];
  const current = state.routes
    .map(route =>
      route.name === homeRoute
        ? (getFocusedRouteNameFromRoute(route) ?? tabs[0]?.screen)
        : route.name,
    )
    .filter(name => links.some(link => link.screen === name))
    .at(-1);

  const open = (screen: string) =>
    navigation.dispatch(
      tabs.some(tab => tab.screen === screen)
        ? openTab(screen)
        : CommonActions.navigate(screen, undefined, { pop: true }),
    );

  function drawLink(link: Tab | MenuItem) {
    const { screen, label, icon } = link;
    const active = screen === current;
    const tone = active ? 'onBrand' : 'muted';
    const counted = menu.filter(item =>
      screen === 'More' ? !extras.includes(item) : item === link,
    );
    return (
      <View key={screen}>
        <Touchable
          aria-label={label}
          aria-current={active && 'page'}
          accessibilityState={{ selected: active }}
          onPress={() => open(screen)}
          style={[styles.link, active && styles.active]}
          activeStyle={!active && styles.hovered}
        >
          <Icon
            name={active && 'activeIcon' in link ? link.activeIcon : icon}
            size={18}
            tone={tone}
          />
          <Text variant="strong" tone={tone} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
        <View style={styles.count}>
          <MenuCount items={counted} />
        </View>
      </View>
    );
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingTop: top + space.sm }]}
    >
      <Row style={styles.brand}>
        <BrandMark size={34} />
        <Text variant="title">{productName}</Text>
      </Row>
      <Row grow wrap gap="xs">
        {links.map(drawLink)}
      </Row>
      <SyncIndicator />
      {canBook && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Book a job"
          onPress={() => open(bookingScreen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  brand: { marginRight: space.lg },
  link: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    pointerEvents: 'none',
  },
  hovered: { backgroundColor: colors.neutral.tint },
  active: { backgroundColor: colors.brand.solid },
});
