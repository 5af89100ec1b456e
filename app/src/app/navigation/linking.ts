import type { Person } from '@pilotlight/domain';
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { appFolder, linkScheme } from '../../config/links';
import { incomingLinks } from './incomingLinks';
import { screens, type RegisteredScreen } from './screens';
import { homeRoute, isTabOf } from './tabs';

export const notFoundRoute = 'NotFound';

export interface RootRoutes {
  [homeRoute]: NavigatorScreenParams<ParamListBase>;
  [notFoundRoute]: undefined;
}

const frontDoor = new RegExp(`^/?(${appFolder}/?)?(\\?|$)`);

const pathsOf = (some: RegisteredScreen[]) =>
  Object.fromEntries(some.map(({ name, path }) => [name, path]));

const needsNoSignIn = (url: string) =>
  screens.some(
    ({ signedOut, path }) =>
      signedOut && url.startsWith(`${linkScheme}${appFolder}/${path}`),
  );

/** A screen has one address, whether or not it is among this person's tabs. */
export function linkingFor(person: Person | null): LinkingOptions<RootRoutes> {
  const tabs = screens.filter(({ name }) => isTabOf(person, name));
  const stacked = screens.filter(screen => !tabs.includes(screen));
  return {
    ...incomingLinks(url => !!person || needsNoSignIn(url)),
    prefixes: [linkScheme],
    config: {
      path: appFolder,
      screens: {
        ...(person && { [homeRoute]: { screens: pathsOf(tabs) } }),
        ...pathsOf(stacked),
        [notFoundRoute]: '*',
      },
    },
    getStateFromPath: (path, config) =>
      frontDoor.test(path) ? undefined : getStateFromPath(path, config),
  };
}
