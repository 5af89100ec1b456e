import { valueOf } from '@pilotlight/domain';
import {
  useIsFocused,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { UrgentBanner } from '../../features/alerts';
import { SyncIndicator } from '../../features/sync';
import { Frame, Screen, Skeleton, useIsWide } from '../../shared/components';
import { paramsIn } from '../../shared/navigation';
import { Crashed, NotFound, Refused } from './DeadEnds';
import { signInRoute } from './reroute';
import { mayOpen, screenNamed } from './screens';
import { isTabOf } from './tabs';
import { useTopBarExtras } from './useTopBarExtras';
import { Visitor } from './Visitor';

/** Stands around every screen: it checks permission, loads it, and catches its crash. */
export function ScreenHost(props: { route: RouteProp<ParamListBase> }) {
  const person = use(Visitor);
  const focused = useIsFocused();
  const wide = useIsWide();
  const { name, params = {} } = props.route;
  const isTab = isTabOf(person, name);
  const isInTopBar = useTopBarExtras().some(item => item.screen === name);
  const belowTopBar = !!person && wide;
  const showsSync = !!person && !wide && name !== 'Sync';

  const frame = useMemo(
    () => ({
      focused,
      hasBack: !isTab && !isInTopBar,
      aboveTabBar: isTab && !wide,
      belowTopBar,
      indicator: showsSync && <SyncIndicator />,
      banner: focused && <UrgentBanner />,
    }),
    [focused, isTab, isInTopBar, wide, belowTopBar, showsSync],
  );

  // Sign-in stands in at the same address, so that a link is resumed afterwards.
  const screen = screenNamed(
    person || mayOpen(null, name) ? name : signInRoute,
  );
  if (!screen) return <NotFound />;
  const { title, path, Component } = screen;
  // Another record is another screen: nothing typed for one may carry over to the next.
  const record = paramsIn(path)
    .map(param => valueOf(params, param))
    .join();

  return (
    <Frame value={frame}>
      <View role="main" style={[styles.host, !focused && styles.covered]}>
        <ErrorBoundary
          key={record}
          fallbackRender={crash => (
            <Screen title={title}>
              <Crashed {...crash} />
            </Screen>
          )}
        >
          {mayOpen(person, screen.name) ? (
            <Component
              {...props}
              fallback={person && <Loading title={title} />}
            />
          ) : (
            <Refused title={title} />
          )}
        </ErrorBoundary>
      </View>
    </Frame>
  );
}

function Loading({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <Skeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  // In a browser, a tab that is merely covered would still take keyboard focus.
  covered: { display: Platform.OS === 'web' ? 'none' : 'flex' },
});
