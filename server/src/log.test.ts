import { pino } from 'pino';
import { withoutDetails } from './log';
import { OperatorError } from './operatorError';

function logOf(fail: () => void) {
  let logged = '';
  const log = withoutDetails(pino({}, { write: line => (logged += line) }));
  try {
    fail();
  } catch (err) {
    log.error({ err }, 'It failed');
  }
  return logged;
}

it('logs an error’s kind and place, and nothing that it quotes', () => {
  const logged = logOf(() => {
    throw Object.assign(new Error('Marisol lives\n    at 418 Alder St'), {
      code: '23505',
      detail: 'Key (name)=(Marisol)',
    });
  });
  expect(logged).toMatch(/23505.*log\.test/);
  expect(logged).not.toMatch(/Marisol|Alder/);
});

it('keeps a message that is meant for the operator', () => {
  expect(
    logOf(() => {
      throw new OperatorError('The disk is full.');
    }),
  ).toContain('The disk is full.');
});
