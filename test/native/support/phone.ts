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

export const returnToForeground = () =>
  act(async () => {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([event, listener], index) => {
      const removed = results[index].value.remove.mock.calls.length > 0;
      if (event === 'change' && !removed) listener('active');
    });
  });
