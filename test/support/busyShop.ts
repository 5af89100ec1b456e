import { randomUUID } from 'node:crypto';
import { addPhoto } from '@pilotlight/domain';
import { buildSampleShop } from '../../dev/sampleShop';
import { succeeded, type Account } from './account';
import { picture } from './pictures';

/** A small shop with a week's work, so that a backup has many kinds of row to carry. */
export const addBusyShop = ({ url }: { url: string }) =>
  buildSampleShop(
    url,
    { domain: 'example.com', password: randomUUID() },
    { days: 7, jobs: 24, customers: 16 },
  );

/** Gives the path that serves the photo. */
export async function photograph(account: Account, jobId: string) {
  const id = randomUUID();
  await account.save(addPhoto.with({ id, jobId }));
  succeeded(
    await account.request('PUT', `/photos/${id}`, picture(), {
      'content-type': 'image/png',
    }),
  );
  return `/photos/${id}`;
}

export async function download({ serverUrl, session }: Account, path: string) {
  const response = await fetch(serverUrl + path, {
    headers: { authorization: `Bearer ${session.accessToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}
