import type { Entity } from '@pilotlight/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { paramsIn } from './feature';

/** The screens that this person may open. */
export const Openable = createContext<
  readonly { name: string; path: string; shows?: Entity }[]
>([]);

/** Tells whether this person may open a screen, so that no link ends in a refusal. */
export function useCanOpen() {
  const screens = use(Openable);
  return (name: string) => screens.some(screen => screen.name === name);
}

/** Gives the action that opens a row, if this person has a screen that shows it. */
export function useRecordOpener() {
  const screens = use(Openable);
  const navigation = useNavigation();
  return (entity: Entity, id: string) => {
    const screen = screens.find(({ shows }) => shows === entity);
    if (!screen) return undefined;
    const [param = 'id'] = paramsIn(screen.path);
    return () =>
      navigation.dispatch(CommonActions.navigate(screen.name, { [param]: id }));
  };
}
