import type { Logger } from 'pino';
import { codeOf, OperatorError } from './operatorError';

/** An error's message can quote a customer's details, so the log gets only its kind and place. */
function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const isAboutTheMachine =
    error instanceof OperatorError || 'syscall' in error;
  return {
    type: error.constructor.name,
    code: codeOf(error),
    message: isAboutTheMachine ? error.message : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at ')),
  };
}

/** Log an error as `{ err }`, with a message of your own. */
export const withoutDetails = (log: Logger) =>
  log.child({}, { serializers: { err: loggable } });
