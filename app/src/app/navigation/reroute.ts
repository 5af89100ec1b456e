import type { Person } from '@pilotlight/domain';
import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import * as z from 'zod';
import { createSignal } from '../../shared/utils/createSignal';
import { homeRoute, isTabOf } from './tabs';

export const signInRoute = 'SignIn';

/** Where a sign-out that is under way leads, in place of sign-in. */
export const routeAfterSignOut = createSignal<{
  name: string;
  params?: object;
} | null>(null);

const destination = z.object({
  name: z.string(),
  params: z.unknown().optional(),
});

/** With no params, the tab is as it was left. */
export const openTab = (screen: string, params?: unknown) =>
  StackActions.popTo(homeRoute, { screen, params, merge: !params });

/**
 * Finds a way for an action that no navigator took. A screen need not know
 * whose tab its destination is, nor whether a link left anything to go back to.
 */
export function reroute(
  action: NavigationAction,
  person: Person | null,
): NavigationAction | undefined {
  if (action.type === 'GO_BACK' || action.type === 'POP') {
    return CommonActions.reset({
      index: 0,
      routes: [{ name: person ? homeRoute : signInRoute }],
    });
  }
  const to = destination.safeParse(action.payload).data;
  return to && isTabOf(person, to.name)
    ? openTab(to.name, to.params)
    : undefined;
}
