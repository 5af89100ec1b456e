import type { Person } from '@pilotlight/domain';
import { lazy } from 'react';
import type { Feature, ScreenEntry } from '../../shared/navigation';
import { loadable } from '../../shared/utils/loadable';
import * as registered from '../features';

const features: Feature[] = Object.values(registered);

export const screens = features
  // Each feature has checked its screens' props against their routes.
  .flatMap(
    feature =>
      Object.entries(feature.screens) as [string, ScreenEntry<object>][],
  )
  .map(([name, entry]) => ({
    ...entry,
    name,
    Component: loadable(entry.load),
  }));

export type RegisteredScreen = (typeof screens)[number];

export const screenNamed = (name: string | undefined) =>
  screens.find(screen => screen.name === name);

export function mayOpen(person: Person | null, name: string): boolean {
  const screen = screenNamed(name);
  if (!screen) return false;
  if (!person) return !!screen.signedOut;
  return !screen.signedOut && (screen.allowed?.(person) ?? true);
}

export const backgroundWork = features.flatMap(({ background }) =>
  background ? [lazy(background)] : [],
);
