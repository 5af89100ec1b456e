import type { ServiceSettings } from '@pilotlight/domain';
import type { Endpoint } from './endpoint';
import { GatewayError } from './errors';
import { request, unexpectedStatus } from './http';
import type { Gateway } from './signedJson';

export interface StoredFile {
  /** Its folders, then its name. */
  path: string[];
  content: Buffer;
  contentType: string;
}

export interface FileStore extends Gateway {
  /** Replaces the file if it is there. */
  put(file: StoredFile): Promise<void>;
}

/** Nobody waits for a copy, and a shop's uplink can be slow. */
const uploadLimitMs = 120_000;
const alreadyThere = 405;
const noSuchFolder = [404, 409];

/** Speaks WebDAV (RFC 4918). */
export function fileStore(
  endpoint: Endpoint<ServiceSettings['fileStore']>,
): FileStore {
  const { url, user, secret } = endpoint.settings;
  const auth = { username: user, password: secret };
  const addressOf = (path: string[]) =>
    [url.replace(/\/$/, ''), ...path.map(encodeURIComponent)].join('/');

  function demandSuccess(status: number) {
    if (noSuchFolder.includes(status))
      throw new GatewayError(
        'fileStore',
        'notSent',
        'has no folder at that address.',
      );
    if (status === 507)
      throw new GatewayError('fileStore', 'notSent', 'is full.');
    if (status >= 400) throw unexpectedStatus(endpoint, status);
  }

  const put = (
    { path, content, contentType }: StoredFile,
    timeLimitMs?: number,
  ) =>
    endpoint.exchange(async signal => {
      // WebDAV makes one folder at a time, and none for a PUT.
      for (let depth = 1; depth < path.length; depth++) {
        const folder = `${addressOf(path.slice(0, depth))}/`;
        const { status } = await request(endpoint, {
          method: 'MKCOL',
          url: folder,
          auth,
          signal,
        });
        if (status !== alreadyThere) demandSuccess(status);
      }
      const { status } = await request(endpoint, {
        method: 'PUT',
        url: addressOf(path),
        headers: { 'Content-Type': contentType },
        data: content,
        auth,
        signal,
      });
      demandSuccess(status);
    }, timeLimitMs);

  return {
    put: file => put(file, uploadLimitMs),
    test: () =>
      put({
        path: ['Pilotlight test.txt'],
        content: Buffer.from(
          'Pilotlight can write to this folder. You may delete this file.\n',
        ),
        contentType: 'text/plain',
      }),
  };
}
