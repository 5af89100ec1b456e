import { productName, type Person } from '@pilotlight/domain';
import {
  NavigationContainer,
  StackActions,
  useNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { notifyError, useIsWide } from '../../shared/components';
import { Menu, Openable } from '../../shared/navigation';
import { navigationTheme } from '../../theme';
import { NotFound } from './DeadEnds';
import { HomeTabs } from './HomeTabs';
import { linkingFor, notFoundRoute, type RootRoutes } from './linking';
import { reroute, signInRoute } from './reroute';
import { ScreenHost } from './ScreenHost';
import { backgroundWork, mayOpen, screenNamed, screens } from './screens';
import { homeRoute, isTabOf, menuOf, tabsOf } from './tabs';
import { TopBar } from './TopBar';
import { Visitor } from './Visitor';

const Stack = createNativeStackNavigator();

interface Props {
  person: Person | null;
  /** Starts at sign-in, so that nobody lands on the last person's screen. */
  ignoreAddress?: boolean;
}

export function AppNavigator({ person, ignoreAddress }: Props) {
  const container = useNavigationContainerRef<RootRoutes>();
  const wide = useIsWide();

  const { linking, tabs, menu, openable, stacked } = useMemo(
    () => ({
      linking: linkingFor(person),
      tabs: person ? tabsOf(person) : [],
      menu: person ? menuOf(person) : [],
      openable: screens.filter(({ name }) => mayOpen(person, name)),
      stacked: screens.filter(({ name }) => !isTabOf(person, name)),
    }),
    [person],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      linking={linking}
      initialState={
        ignoreAddress ? { routes: [{ name: signInRoute }] } : undefined
      }
      documentTitle={{ formatter: (_, route) => titleOf(person, route?.name) }}
      onUnhandledAction={action => {
        const next = reroute(action, person);
        if (next) container.dispatch(next);
      }}
    >
      <Visitor value={person}>
        <Openable value={openable}>
          <Menu value={menu}>
            <Stack.Navigator
              initialRouteName={person ? homeRoute : signInRoute}
              screenOptions={{ headerShown: false }}
              layout={({ state, children }) => (
                <>
                  {person && wide && <TopBar tabs={tabs} state={state} />}
                  {children}
                </>
              )}
            >
              {person && (
                <Stack.Screen name={homeRoute}>
                  {() => <HomeTabs tabs={tabs} />}
                </Stack.Screen>
              )}
              {stacked.map(({ name, signedOut }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={person && signedOut ? GoHome : ScreenHost}
                />
              ))}
              <Stack.Screen name={notFoundRoute} component={NotFound} />
            </Stack.Navigator>
            {person && <BackgroundWork />}
          </Menu>
        </Openable>
      </Visitor>
    </NavigationContainer>
  );
}

function titleOf(person: Person | null, name = '') {
  const title =
    person || mayOpen(null, name) ? screenNamed(name)?.title : undefined;
  return title ? `${title} · ${productName}` : productName;
}

/** Stands at the addresses of sign-in and its like, once someone is signed in. */
function GoHome() {
  const navigation = useNavigation();
  useEffect(
    () => navigation.dispatch(StackActions.popTo(homeRoute)),
    [navigation],
  );
  return null;
}

function BackgroundWork() {
  return backgroundWork.map((Work, index) => (
    <ErrorBoundary
      key={index}
      fallback={null}
      onError={error => notifyError(error)}
    >
      <Suspense>
        <Work />
      </Suspense>
    </ErrorBoundary>
  ));
}
