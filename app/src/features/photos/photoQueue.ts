import { Refusal } from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { isTemporary } from '../../services/api/client';
import type { FileStash } from '../../services/device/fileStash.types';
import { inTurn } from '../../services/sync/inTurn';
import { Observable } from '../../services/sync/observable';

export interface WaitingPhoto {
  id: string;
  jobId: string;
  /** Why the server refused it. It then waits for the person to retry or discard it. */
  problem?: string;
}

interface Surroundings {
  personId: string;
  stash: FileStash;
  /** The photo's row has yet to reach the server, which takes no bytes without it. */
  isInOutbox(photoId: string): boolean;
  upload(
    photoId: string,
    bytes: ArrayBuffer,
    signal: AbortSignal,
  ): Promise<unknown>;
}

/**
 * One person's photos that the server does not have yet. The files are the queue: each is
 * named `person_job_photo`, a form that every later release must read.
 */
export class PhotoQueue {
  readonly state = new Observable<{ waiting: readonly WaitingPhoto[] }>({
    waiting: [],
  });
  private readonly problems = new Map<string, string>();
  private readonly exclusively = inTurn();

  constructor(private readonly around: Surroundings) {}

  /** Stores the bytes before the row, so that no row is ever left without them. */
  add(photo: WaitingPhoto, bytes: ArrayBuffer, saveRow: () => Promise<void>) {
    const { stash } = this.around;
    return this.update(async () => {
      await stash.put(this.fileOf(photo), bytes).catch(() => {
        throw new Error(
          'This device could not store the photo. Free some space and try again.',
        );
      });
      await saveRow().catch(async error => {
        await stash.remove(this.fileOf(photo));
        throw error;
      });
    });
  }

  retry = (photo: WaitingPhoto) =>
    this.update(() => this.problems.delete(photo.id));

  discard = (photo: WaitingPhoto) =>
    this.update(() => this.around.stash.remove(this.fileOf(photo)));

  uriOf = (photo: WaitingPhoto) => this.around.stash.uri(this.fileOf(photo));

  /** Uploads one photo, and gives false when none is ready. It throws if that may work later. */
  async sendNext(signal: AbortSignal): Promise<boolean> {
    const { stash, isInOutbox, upload } = this.around;
    await this.update();
    const photo = this.state
      .get()
      .waiting.find(({ id, problem }) => !problem && !isInOutbox(id));
    if (!photo) return false;
    try {
      // It is gone if another tab has just sent it.
      const bytes = await stash.read(this.fileOf(photo));
      if (bytes) await upload(photo.id, bytes, signal);
      await this.discard(photo);
    } catch (error) {
      if (isTemporary(error) || !(error instanceof Refusal)) throw error;
      await this.update(() => this.problems.set(photo.id, error.message));
    }
    return true;
  }

  private fileOf({ id, jobId }: WaitingPhoto) {
    return [this.around.personId, jobId, id].join('_');
  }

  private update(change?: () => unknown): Promise<void> {
    return this.exclusively(async () => {
      await change?.();
      const waiting = (await this.around.stash.ids()).flatMap(file => {
        const [personId, jobId, id] = file.split('_');
        return personId === this.around.personId && jobId && id
          ? { id, jobId, problem: this.problems.get(id) }
          : [];
      });
      if (!isEqual(waiting, this.state.get().waiting)) {
        this.state.set({ waiting });
      }
    });
  }
}
