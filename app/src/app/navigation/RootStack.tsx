import { productName, type Person } from '@pilotlight/domain';
import {
  NavigationContainer,
  StackActions,
  useNavigation,
  useNavigationContainerRef,
  useNavigationState,
  useRoute,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { notifyError, useIsWide } from '../../shared/components';
import { Menu, Openable } from '../../shared/navigation';
import { loadable } from '../../shared/utils/loadable';
import { navigationTheme } from '../../theme';
import { NotFound } from './DeadEnds';
import { HomeTabs } from './HomeTabs';
import { linkingFor, notFoundRoute, type RootRoutes } from './linking';
import { reroute, routeAfterSignOut, signInRoute } from './reroute';
import { ScreenHost } from './ScreenHost';
import { backgroundWork, mayOpen, screenNamed, screens } from './screens';
import { homeRoute, isTabOf, menuOf, tabsOf } from './tabs';
import { TopBar } from './TopBar';
import { Visitor } from './Visitor';
import { WarmUp } from './WarmUp';

const Stack = createNativeStackNavigator();
const AlreadySignedIn = loadable(() => import('./AlreadySignedIn'));

const documentTitle: DocumentTitleOptions = {
  formatter: options =>
    options?.title ? `${options.title} · ${productName}` : productName,
};

interface Props {
  person: Person | null;
  /** Starts at sign-in, so that nobody lands on the last person's screen. */
  ignoreAddress?: boolean;
  /** The address may still be that of the screen through which they came in. */
  justSignedIn?: boolean;
}

export function RootStack({ person, ignoreAddress, justSignedIn }: Props) {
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
        ignoreAddress
          ? { routes: [routeAfterSignOut.get() ?? { name: signInRoute }] }
          : undefined
      }
      documentTitle={documentTitle}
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
              {stacked.map(({ name, title, signedOut }) =>
                person && signedOut ? (
                  <Stack.Screen key={name} name={name}>
                    {() => <NotForSignedIn justSignedIn={justSignedIn} />}
                  </Stack.Screen>
                ) : (
                  <Stack.Screen
                    key={name}
                    name={name}
                    component={ScreenHost}
                    options={person || signedOut ? { title } : undefined}
                  />
                ),
              )}
              <Stack.Screen name={notFoundRoute} component={NotFound} />
            </Stack.Navigator>
            {person && <BackgroundWork />}
            {person && <WarmUp />}
          </Menu>
        </Openable>
      </Visitor>
    </NavigationContainer>
  );
}

/** Stands at the addresses of sign-in and its like, once someone is signed in. */
function NotForSignedIn({ justSignedIn }: Pick<Props, 'justSignedIn'>) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const isOverHome = useNavigationState(
    ({ routes }) => routes[0]?.name === homeRoute,
  );
  const cameInHere = justSignedIn && !isOverHome;
  const explains = !cameInHere && !!screenNamed(name)?.whenSignedIn;

  useEffect(() => {
    if (!explains) navigation.dispatch(StackActions.popTo(homeRoute));
  }, [explains, navigation]);

  return explains && <AlreadySignedIn fallback={null} />;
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
