import * as z from 'zod';

export const anyPassword = z
  .string()
  .min(1, 'Required.')
  .max(200, 'Use at most 200 characters.');

const shortestPassword = 8;

export const newPassword = anyPassword.min(
  shortestPassword,
  `Use at least ${shortestPassword} characters.`,
);

export const newPasswordHint = `At least ${shortestPassword} characters.`;

export const setPasswordInput = z.object({ password: newPassword });

export const changePasswordInput = z.object({
  currentPassword: anyPassword,
  password: newPassword,
});
