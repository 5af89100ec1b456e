import * as z from 'zod';
import { field } from '../core';
import { dialableNumber, phoneNumber } from '../phones';
import type { ServiceName } from './connection';

const shortestSigningSecret = 16;

const webAddress = field.line.regex(
  /^https?:\/\/[^\s/?#@\\]+(\/[^\s?#]*)?$/i,
  'Enter an address like https://example.com/pilotlight, with no password or “?” in it.',
);

/** Left blank, the stored one is kept. */
const password = field.line.default('');

const signedService = z.object({
  url: webAddress,
  secret: password.refine(
    secret => !secret || secret.length >= shortestSigningSecret,
    `Use at least ${shortestSigningSecret} characters.`,
  ),
});

export const mobileNumber = phoneNumber.refine(
  phone => dialableNumber(phone) !== null,
  'Enter a mobile number with its area code.',
);

export const serviceSettings = {
  mail: z.object({
    host: field.name
      .toLowerCase()
      .regex(
        /^[a-z0-9.-]+$/,
        'Enter only the server’s name, like smtp.example.com.',
      ),
    port: z
      .int('Enter a port, usually 587 or 465.')
      .min(1, 'Check the port.')
      .max(65_535, 'Check the port.'),
    user: field.label.default(''),
    secret: password,
    from: field.email,
  }),
  phoneLine: signedService.extend({
    alertPhone: field.orBlank(mobileNumber).default(null),
  }),
  cardProcessor: signedService,
  accounting: signedService,
  fileStore: z.object({ url: webAddress, user: field.name, secret: password }),
  push: signedService,
} satisfies Record<ServiceName, z.ZodType>;

export type ServiceSettings = {
  [Name in ServiceName]: z.output<(typeof serviceSettings)[Name]>;
};

/** What an owner is shown of the settings. */
export interface SavedConnections {
  settings: { [Name in ServiceName]?: Omit<ServiceSettings[Name], 'secret'> };
  /** Where the phone line reports calls and texts. Null until the server knows its public address. */
  phoneWebhookUrl: string | null;
}

/** What a card processor's form posts to the page that holds it. */
export const cardFormMessage = z.object({
  type: z.literal('card.token'),
  token: field.line.min(1),
});

export const textBackTest = z.object({ to: mobileNumber });
