import { isDeepStrictEqual } from 'node:util';
import {
  changedDocumentIds,
  changesOf,
  Customer,
  Document,
  Job,
  linesOf,
  localTime,
  Photo,
  photoExtensions,
  shopDay,
  shopOf,
  type Rows,
} from '@pilotlight/domain';
import { asShop } from '../db/transaction';
import type { Written } from '../feature';
import { defineDelivery, queueIfConnected } from '../gateways';
import { readPhotoFile } from '../photos';
import { documentPdf } from '../sending';
import { Loader } from '../store';

/** Only letters and digits, which every file system takes and none reads as a path. */
const plainName = (name: string) =>
  (name.slice(0, 60).match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');

const short = (id: string) => id.slice(-8);

function placeOfPhoto(rows: Rows, id: string) {
  const photo = rows.find(Photo, id);
  if (!photo) return undefined;
  const customer = rows.find(Customer, rows.find(Job, photo.jobId)?.customerId);
  const day = shopDay(rows, photo.at);
  const time = localTime(photo.at, shopOf(rows).timezone).replace(':', '');
  return {
    folders: [
      'Photos',
      day.slice(0, 4),
      `${plainName(customer?.name ?? '')} ${short(photo.jobId)}`.trim(),
    ],
    name: `${day} ${time} ${short(id)}`,
  };
}

const copyPhoto = defineDelivery({
  name: 'copy-photo',
  through: 'files',
  ids: ['id'],
  summary: 'A photo for the file store',
  async deliver(files, { shopId, id }, { database }) {
    const { file, place } = await asShop(database, shopId, async sql => ({
      file: await readPhotoFile(sql, shopId, id),
      place: await new Loader(sql).settle(rows => placeOfPhoto(rows, id)),
    }));
    if (!file || !place) return;
    const { bytes, contentType } = file;
    const ending = photoExtensions[contentType];
    await files.put({
      path: [...place.folders, `${place.name}.${ending}`],
      content: bytes,
      contentType,
    });
  },
});

const copyDocument = defineDelivery({
  name: 'copy-document',
  through: 'files',
  ids: ['id'],
  summary: 'A PDF for the file store',
  async deliver(files, { shopId, id }, services) {
    const read = () =>
      asShop(services.database, shopId, sql =>
        new Loader(sql).settle(rows => ({
          document: rows.find(Document, id),
          lines: linesOf(rows, id),
        })),
      );
    // A slow upload can land on top of a newer one, so it is repeated if the document has moved on.
    let copied;
    do {
      copied = await read();
      const year = copied.document?.issuedOn?.slice(0, 4);
      const pdf = year && (await documentPdf(services, shopId, id));
      if (!pdf) return;
      await files.put({
        ...pdf,
        path: ['Invoices and estimates', year, pdf.filename],
      });
    } while (!isDeepStrictEqual(copied, await read()));
  },
});

export const copyDeliveries = [copyPhoto, copyDocument];

export async function queueCopies(written: Written) {
  const { changes } = written;
  await queueIfConnected(written, 'fileStore', [
    ...changedDocumentIds(changes).map(id => ({ delivery: copyDocument, id })),
    ...changesOf(Photo, changes)
      .filter(({ before, after }) => after?.uploaded && !before?.uploaded)
      .map(({ id }) => ({ delivery: copyPhoto, id })),
  ]);
}
