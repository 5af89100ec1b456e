import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from './feature';

/** `useNavigation`, typed with the stack's `push`, `replace` and `popTo` too. */
export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
