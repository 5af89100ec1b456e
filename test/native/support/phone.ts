import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

/** Sets what the system says when a permission is checked, and when it is asked for. */
export function answerPermissions(onCheck, onRequest = onCheck) {
  const answer = result => async permissions =>
    Object.fromEntries(permissions.map(name => [name, result]));
  jest.mocked(checkMultiple).mockImplementation(answer(onCheck));
  jest.mocked(requestMultiple).mockImplementation(answer(onRequest));
}

/** React Native's mocks record their listeners but cannot call them. */
export function listenersOf(source, event: string) {
  const { calls, results } = source.addEventListener.mock;
  const isLive = index => results[index].value.remove.mock.calls.length === 0;
  return calls
    .filter(([name], index) => name === event && isLive(index))
    .map(([, listener]) => listener);
}

export const returnToForeground = () =>
  act(async () => {
    for (const listener of listenersOf(AppState, 'change')) listener('active');
  });
