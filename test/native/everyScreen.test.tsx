import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { mayOpen, screens } from '../../app/src/app/navigation/screens';
import { addressOf, deadEnd, refusal, roles, type Tour } from '../support/tour';
import { followLink, openApp } from './support/app';
import { bareText } from './support/bareText';
import { serverForThisFile } from './support/server';

// With a cold cache, the first visit compiles the whole app.
jest.setTimeout(600_000);

const server = serverForThisFile();
let tour: Tour;

beforeAll(async () => {
  tour = await server.planTour();
});

test.each(roles)(
  'every screen renders its rows or is refused, as %s',
  async role => {
    const account = tour.people[role];
    await openApp(account);

    for (const entry of screens.filter(({ signedOut }) => !signedOut)) {
      const { name, load } = entry;
      await followLink(addressOf(entry, tour));
      const { default: Component } = await act(load);
      await waitFor(() =>
        expect([name, screen.queryAllByLabelText('Loading').length]).toEqual([
          name,
          0,
        ]),
      );

      const isAllowed = mayOpen(account.user, name);
      expect({
        name,
        // A screen that throws is replaced by its error boundary.
        mounted: screen.UNSAFE_queryAllByType(Component).length > 0,
        refused: screen.queryAllByText(refusal).length > 0,
        deadEnds: screen
          .queryAllByText(deadEnd)
          .map(({ props }) => props.children),
        bareText: bareText(),
      }).toEqual({
        name,
        mounted: isAllowed,
        refused: !isAllowed,
        deadEnds: [],
        bareText: [],
      });

      const back = screen.queryByLabelText('Back');
      if (back) await fireEventAsync.press(back);
    }
  },
);
