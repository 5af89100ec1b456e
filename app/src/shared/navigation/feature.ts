import type { Entity, Person } from '@pilotlight/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components';

/**
 * Every screen's params. Each feature adds its own to `RootParamList`. They
 * travel in the address, so they are strings.
 */
export type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;

export const menuSections = [
  'Work',
  'Money',
  'Team',
  'Settings',
  'Account',
] as const;

export interface MenuEntry {
  section: (typeof menuSections)[number];
  label: string;
  icon: IconName;
  hint: string;
  /** A hook that counts what waits there. It loads with the app, so keep it small. */
  useCount?: () => number;
  /** Also stands in the top bar of a window with room for it. */
  topBar?: true;
}

type Loader<Props> = () => Promise<{ default: ComponentType<Props> }>;

export interface ScreenEntry<Props> {
  /** Its address under /app/, such as `jobs/:id`. */
  path: string;
  /** For the browser's tab, and the header while the screen loads. */
  title: string;
  load: Loader<Props>;
  /** Anyone signed in, when left out. */
  allowed?: (person: Person) => boolean;
  /** For people who are not signed in, and only for them. */
  signedOut?: true;
  /** What to tell someone signed in who follows a link to such a screen. Without it they are taken home. */
  whenSignedIn?: string;
  /** Lists it on the More screen, for those who do not have it as a tab. */
  menu?: MenuEntry;
  /** It shows the one such row that its path names. Lists of changes link to it. */
  shows?: Entity;
}

/** What a feature's `routes.ts` gives the app. */
export interface Feature {
  screens: { [Name in RouteName]?: ScreenEntry<ScreenProps<Name>> };
  /** Stays mounted for as long as someone is signed in. */
  background?: Loader<object>;
}

/** The params that are part of a path: `jobs/:jobId` has `jobId`. */
export const paramsIn = (path: string) =>
  (path.match(/:\w+/g) ?? []).map(param => param.slice(1));
