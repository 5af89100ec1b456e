/** Something the person running the server can put right. It is shown as one line, with no stack. */
export class OperatorError extends Error {}

/** A system error's code, such as ENOENT, or PostgreSQL's SQLSTATE. */
export const codeOf = (error: unknown) =>
  typeof error === 'object' && error && 'code' in error
    ? String(error.code)
    : null;

export const messageOf = (error: unknown) =>
  typeof error === 'object' && error && 'message' in error && error.message
    ? String(error.message)
    : (codeOf(error) ?? String(error));
