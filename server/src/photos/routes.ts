import { field, notFound, photoLimits, receivePhoto } from '@pilotlight/domain';
import { asPerson } from '../db/transaction';
import { route } from '../http/route';
import { checkedPhotoFile, readPhotoFile, storePhotoFile } from './files';

export const uploadPhoto = route({
  method: 'put',
  path: '/photos/:id',
  summary:
    'Upload the JPEG or PNG bytes of a photo that you have added to a job',
  access: 'signedIn',
  params: field.onlyId,
  bytes: photoLimits.bytes,
  async handle({ caller, params: { id }, request, services }) {
    const file = checkedPhotoFile(request.body ?? Buffer.alloc(0));
    await services.writer.change(
      caller,
      change => receivePhoto(change, id),
      async (sql, isFirst) =>
        isFirst && storePhotoFile(sql, caller.shopId, id, file),
    );
  },
});

export const downloadPhoto = route({
  method: 'get',
  path: '/photos/:id',
  summary: 'Download a photo of a job that you may see',
  access: 'signedIn',
  params: field.onlyId,
  async handle({ caller, params: { id }, response, services }) {
    const read = (withOlderJobs: boolean) =>
      asPerson(
        services.database,
        caller,
        sql => readPhotoFile(sql, caller.shopId, id),
        { withOlderJobs },
      );
    const file = (await read(false)) ?? (await read(true));
    if (!file) throw notFound('photo');
    response.type(file.contentType).send(file.bytes);
  },
});
