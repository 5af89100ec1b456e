import type {
  ImportChoices,
  ImportKind,
  ImportReport,
} from '@pilotlight/domain';
import { api } from '.';

/** The answer comes when the last row is in. */
const timeout = 15 * 60_000;
const headers = { 'Content-Type': 'application/octet-stream' };

export const importsApi = {
  preview: (
    kind: ImportKind,
    bytes: ArrayBuffer,
    choices: ImportChoices,
    signal: AbortSignal,
  ) =>
    api.post<ImportReport>(`/imports/${kind}`, bytes, {
      params: { ...choices, dryRun: true },
      signal,
      timeout,
      headers,
    }),

  run: (kind: ImportKind, bytes: ArrayBuffer, choices: ImportChoices) =>
    api.post<ImportReport>(`/imports/${kind}`, bytes, {
      params: choices,
      timeout,
      headers,
    }),
};
