import {
  field,
  Refusal,
  serviceNouns,
  type ServiceName,
} from '@pilotlight/domain';

/**
 * - `notSent`: the request certainly had no effect.
 * - `rejected`: the service works, and will not take this request.
 * - `unknown`: it may have been carried out.
 */
export type Fate = 'notSent' | 'rejected' | 'unknown';

export class GatewayError extends Refusal {
  /** `what` follows the service's name: "did not answer in time." */
  constructor(
    service: ServiceName,
    readonly fate: Fate,
    what: string,
  ) {
    super(
      502,
      'send_failed',
      field.clipped(`The ${serviceNouns[service]} ${what}`, 400),
    );
  }
}

export const notConnected = (service: ServiceName) =>
  new Refusal(
    409,
    'not_connected',
    `No ${serviceNouns[service]} is connected. An owner can connect one in Settings.`,
  );

/** Whether the same request could succeed later, with nobody changing anything. */
export const isWorthRetrying = (error: unknown) =>
  error instanceof GatewayError
    ? error.fate !== 'rejected'
    : !(error instanceof Refusal);

export const problemOf = (error: unknown) =>
  error instanceof Refusal
    ? error.message
    : 'Something went wrong on the server.';
