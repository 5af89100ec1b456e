import { Refusal } from '@pilotlight/domain';
import { Unreachable } from '../../services/api/client';
import { PhotoQueue } from './photoQueue';

const bytes = new ArrayBuffer(8);
const { signal } = new AbortController();

function aPhone() {
  const files = new Map();
  const phone = {
    files,
    outbox: new Set(),
    failures: new Map(),
    received: [],
    signIn: (personId: string) =>
      new PhotoQueue({
        personId,
        stash: {
          put: async (id, content) => files.set(id, content),
          read: async id => files.get(id) ?? null,
          uri: async id => id,
          remove: async id => files.delete(id),
          ids: async () => [...files.keys()],
        },
        isInOutbox: id => phone.outbox.has(id),
        async upload(id) {
          if (phone.failures.has(id)) throw phone.failures.get(id);
          phone.received.push(id);
        },
      }),
  };
  return phone;
}

const snap = (queue: PhotoQueue, id: string, saveRow = async () => {}) =>
  queue.add({ id, jobId: 'job' }, bytes, saveRow);

async function sendAll(queue: PhotoQueue) {
  while (await queue.sendNext(signal));
}

test('a photo waits for its row and for signal, and leaves the phone only once the server has it', async () => {
  const phone = aPhone();
  const queue = phone.signIn('terry');
  await snap(queue, 'a', async () => phone.outbox.add('a'));
  await sendAll(queue);
  expect(phone.received).toEqual([]);

  phone.outbox.clear();
  phone.failures.set('a', new Unreachable());
  await expect(sendAll(queue)).rejects.toThrow(Unreachable);
  expect([...phone.files.keys()]).toEqual(['terry_job_a']);

  phone.failures.clear();
  await sendAll(queue);
  expect(phone.received).toEqual(['a']);
  expect(phone.files.size).toBe(0);
});

test('the next person on the phone neither sees nor sends them, and their author does on return', async () => {
  const phone = aPhone();
  await snap(phone.signIn('terry'), 'a');

  const olives = phone.signIn('olive');
  await sendAll(olives);
  expect([olives.state.get().waiting, phone.received]).toEqual([[], []]);

  await sendAll(phone.signIn('terry'));
  expect(phone.received).toEqual(['a']);
});

test('a refused photo stays with its reason, and holds up no other', async () => {
  const phone = aPhone();
  const queue = phone.signIn('terry');
  phone.failures.set('a', new Refusal(413, 'too_large', 'Too large.'));
  await snap(queue, 'a');
  await snap(queue, 'b');
  await sendAll(queue);
  expect(queue.state.get().waiting).toEqual([
    { id: 'a', jobId: 'job', problem: 'Too large.' },
  ]);

  phone.failures.clear();
  await queue.retry(queue.state.get().waiting[0]);
  await sendAll(queue);
  expect(phone.received).toEqual(['b', 'a']);
});

test('a photo whose row is refused leaves no file behind', async () => {
  const phone = aPhone();
  await expect(
    snap(phone.signIn('terry'), 'a', () => Promise.reject(new Error('No'))),
  ).rejects.toThrow('No');
  expect(phone.files.size).toBe(0);
});
