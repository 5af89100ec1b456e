import type { Person } from '@pilotlight/domain';
import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import * as z from 'zod';
import { homeRoute, isTabOf } from './tabs';

export const signInRoute = 'SignIn';

const destination = z.object({
  name: z.string(),
  params: z.unknown().optional(),
});

export const openTab = (screen: string, params?: unknown) =>
  StackActions.popTo(homeRoute, { screen, params });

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
