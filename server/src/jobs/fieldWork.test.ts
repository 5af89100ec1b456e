import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  deletePhoto,
  editJob,
  Photo,
  photoLimits,
} from '@pilotlight/domain';
import { call } from '../../../test/support/account';
import { picture } from '../../../test/support/pictures';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import {
  connectStandIns,
  standInsForThisFile,
} from '../../../test/support/standIns';

const server = serverForThisFile();
const standIns = standInsForThisFile();

async function aJob() {
  const shop = await signUpShop(server);
  const tech = await shop.hire('tech');
  return { shop, tech, job: await shop.book({ techId: tech.id }) };
}

describe('a photo', () => {
  async function aPhoto() {
    const { shop, tech, job } = await aJob();
    const id = randomUUID();
    await tech.save(addPhoto.with({ id, jobId: job.id }));
    return { shop, tech, job, id, path: `/photos/${id}` };
  }

  test('comes back byte for byte, is never replaced, and goes with its row', async () => {
    const { shop, tech, id, path } = await aPhoto();
    expect((await shop.owner.put(path, picture())).status).toBe(403);
    expect((await tech.put(path, picture())).status).toBe(200);
    expect((await tech.put(path, picture(5, 5))).status).toBe(200);

    const reply = await fetch(server.url + path, {
      headers: { authorization: `Bearer ${shop.owner.session.accessToken}` },
    });
    expect(reply.headers.get('content-type')).toBe('image/png');
    expect(picture().equals(Buffer.from(await reply.arrayBuffer()))).toBe(true);
    expect((await shop.owner.rows()).find(Photo, id)).toMatchObject({
      uploaded: true,
      authorId: tech.id,
    });

    await tech.save(deletePhoto.with({ id }));
    expect(
      (
        await server.services.database.pool.query(
          'select from photo_files where id = $1',
          [id],
        )
      ).rowCount,
    ).toBe(0);
  });

  test('is given only to those who may see its job', async () => {
    const { shop, tech, job, id, path } = await aPhoto();
    const other = await shop.hire('tech');
    await tech.put(path, picture());

    expect((await call(server.url + path, 'GET')).status).toBe(401);
    expect((await (await signUpShop(server)).owner.get(path)).status).toBe(404);
    expect((await other.get(path)).status).toBe(404);
    expect((await other.rows()).find(Photo, id)).toBeUndefined();

    await shop.book({ ...job.ids, techId: other.id });
    await shop.owner.save(editJob.with({ id: job.id, techId: null }));
    expect((await other.get(path)).status).toBe(200);
    expect((await tech.get(path)).status).toBe(404);
  });

  test('can still be uploaded by someone who has since been taken off the job', async () => {
    const { shop, tech, job, path } = await aPhoto();
    await shop.owner.save(editJob.with({ id: job.id, techId: null }));
    await tech.put(path, picture());
    expect((await shop.owner.get(path)).status).toBe(200);
  });

  test('must be a JPEG or PNG within the limits', async () => {
    const { tech, path } = await aPhoto();
    const statusOf = async (bytes: Buffer) =>
      (await tech.put(path, bytes)).status;
    const vast = picture();
    vast.writeUInt32BE(2_000_000, 16);

    expect(await statusOf(Buffer.alloc(0))).toBe(415);
    expect(
      await statusOf(Buffer.from('<svg width="1" height="1"></svg>')),
    ).toBe(415);
    expect(await statusOf(Buffer.from('\xff\xd8\xff<html>', 'latin1'))).toBe(
      415,
    );
    expect(await statusOf(vast)).toBe(400);
    expect(
      await statusOf(Buffer.concat([picture()], photoLimits.bytes + 1)),
    ).toBe(413);
    expect((await tech.put(`/photos/${randomUUID()}`, picture())).status).toBe(
      404,
    );
    expect((await tech.get(path)).status).toBe(404);

    expect(await statusOf(Buffer.concat([picture()], photoLimits.bytes))).toBe(
      200,
    );
    expect((await tech.get(path)).headers.get('content-length')).toBe(
      `${photoLimits.bytes}`,
    );
  });
});

describe('the text “on my way”', () => {
  test('goes once to the person on site, and not to whoever pays', async () => {
    const { shop, tech, job } = await aJob();
    await connectStandIns(shop, standIns, ['phoneLine']);
    const landlord = await shop.book(
      {},
      { name: 'Oakline Rentals', phone: '+16145550177' },
    );
    await shop.owner.save(
      editJob.with({ id: job.id, billToId: landlord.ids.customerId }),
    );
    const send = () => tech.post(`/jobs/${job.id}/on-my-way`);

    standIns.texts.behave({ outcome: 'loseReply' });
    expect((await send()).body.error.code).toBe('send_failed');
    standIns.texts.behave({ outcome: 'work' });
    expect((await send()).status).toBe(200);

    expect(standIns.texts.received).toMatchObject([
      {
        to: '+16145550142',
        body: 'Hi, this is Terry from Northside Appliance, on my way to you now.',
      },
    ]);
  });

  test('is only for the crew, and says when no line is connected', async () => {
    const { shop, tech, job } = await aJob();
    const path = `/jobs/${job.id}/on-my-way`;
    expect((await (await shop.hire('tech')).post(path)).status).toBe(404);
    expect((await shop.owner.post(path)).status).toBe(403);
    expect((await tech.post(path)).body.error.code).toBe('not_connected');
  });
});
