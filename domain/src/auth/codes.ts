import * as z from 'zod';
import { productName } from '../brand';
import { field } from '../core';
import { userFields } from '../people';
import { firstName } from '../words';
import { newPassword } from './passwords';
import { onDevice } from './signIn';

export const invitationDays = 7;
export const resetMinutes = 30;

/** Both let a person choose a password, once. A reset code is shorter, as it works only with its email. */
export const codeTerms = {
  invitation: { length: 12, minutes: invitationDays * 24 * 60 },
  reset: { length: 8, minutes: resetMinutes },
} as const;
export type CodePurpose = keyof typeof codeTerms;

/** `ABCD-EFGH` */
export const formatCode = (code: string) => code.replace(/.{4}(?=.)/g, '$&-');

function typedCode(purpose: CodePurpose) {
  const { length } = codeTerms[purpose];
  return field.label
    .toUpperCase()
    .overwrite(typed => typed.replace(/[^A-Z0-9]/g, ''))
    .length(length, `The code has ${length} letters and digits.`);
}

export const forgottenPasswordInput = z.object({ email: field.email });

export const resetPasswordInput = z.object({
  email: field.email,
  code: typedCode('reset'),
  password: newPassword,
  ...onDevice,
});

export const invitationCodeInput = z.object({ code: typedCode('invitation') });

export const joinInput = invitationCodeInput.extend({
  password: newPassword,
  ...onDevice,
});

const newcomer = z
  .object(userFields)
  .pick({ name: true, email: true, role: true });

export const newcomerForm = z.discriminatedUnion('entry', [
  newcomer.extend({ entry: z.literal('password'), password: newPassword }),
  newcomer.extend({ entry: z.literal('invitation') }),
]);

/** Given to the owner once. The server keeps only a hash of the code. */
export interface Invitation {
  code: string;
  link: string;
  expiresAt: string;
  isMailed: boolean;
  /** Why the shop's mail server, if it has one, did not take it. */
  mailProblem: string | null;
}

/** Someone who has no password yet. `expiresAt` is null when they hold no code that works. */
export interface PendingInvitation {
  userId: string;
  expiresAt: string | null;
}

/** What the holder of an invitation is told before they accept it. */
export interface Invitee {
  name: string;
  email: string;
  shopName: string;
}

export function invitationMessage(
  { name, shopName }: Omit<Invitee, 'email'>,
  { code, link }: { code: string; link: string | null },
) {
  return {
    subject: `Join ${shopName} on ${productName}`,
    text: [
      `Hi ${firstName(name)}, you are invited to join ${shopName} on ${productName}.`,
      link && `Choose your password here: ${link}`,
      `${link ? 'Or open' : 'Open'} the app, tap “I have an invitation” and enter ${code}.`,
      `It works once, for ${invitationDays} days.`,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
