import * as z from 'zod';

export const anyPassword = z
  .string()
  .min(1, 'Required.')
  .max(200, 'Use at most 200 characters.');

export const newPassword = anyPassword.min(8, 'Use at least 8 characters.');

export const setPasswordInput = z.object({ password: newPassword });

export const changePasswordInput = z.object({
  currentPassword: anyPassword,
  password: newPassword,
});
