import {
  appointmentOf,
  isSameLane,
  type Appointment,
  type Job,
} from '@pilotlight/domain';
import type { RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { Observable } from '../../../services/sync/observable';
import { contains, edgePull, type Pointer } from './geometry';

export interface Scroller {
  view: RefObject<ScrollView | null>;
  horizontal: boolean;
}

export interface Zone {
  kind: 'lane' | 'tray' | 'day';
  /** What a drop here changes. The job keeps the rest of its appointment. */
  sets: Partial<Appointment>;
  view: RefObject<View | null>;
  /** The scroll views around it. What they hide cannot be dropped on. */
  within: readonly Scroller[];
}

export interface Held {
  job: Job;
  from: 'lane' | 'tray';
}

export interface DragState {
  held: Held | null;
  /** The zone under the pointer, if a drop there would move the job. */
  aim: Zone | null;
}

/** At the very edge, in pixels a millisecond. */
const topSpeed = 0.9;
/** Scrolling gathers speed, so that crossing an edge on the way elsewhere barely moves anything. */
const runUpMs = 500;
const longestFrameMs = 50;
const stillPixels = 8;

const nodeOf = ({ view }: Scroller) => view.current?.getNativeScrollRef();

export const destinationOf = ({ job }: Held, zone: Zone): Appointment => ({
  ...appointmentOf(job),
  ...zone.sets,
});

function wouldMove(held: Held, zone: Zone): boolean {
  if (zone.kind === 'day') return true;
  return held.from === 'tray'
    ? zone.kind !== 'tray'
    : !isSameLane(held.job, destinationOf(held, zone));
}

/** Follows a held job: finds what it is over, and scrolls whatever it is at the edge of. */
export class DragSession {
  readonly state = new Observable<DragState>({ held: null, aim: null });
  readonly zones = new Set<Zone>();
  readonly scrollers = new Set<Scroller>();
  private liftedAt: Pointer = { x: 0, y: 0 };
  /** Null until the pointer has left the spot where the job was lifted. */
  private pointer: Pointer | null = null;
  private frame = 0;
  private atEdgeForMs = 0;

  isActive = () => this.state.get().held !== null;

  hasMoved = () => this.pointer !== null;

  lift(held: Held, at: Pointer) {
    this.cancel();
    this.liftedAt = at;
    this.pointer = null;
    this.state.set({ held });
    this.nextFrame(Date.now());
  }

  moveTo(at: Pointer) {
    if (
      this.pointer ||
      Math.hypot(at.x - this.liftedAt.x, at.y - this.liftedAt.y) > stillPixels
    )
      this.pointer = at;
  }

  /** Ends the gesture, and says where the job was let go. */
  release(): Appointment | null {
    const { held } = this.state.get();
    const zone = this.zoneAimedAt();
    this.pointer = null;
    this.cancel();
    return held && zone && destinationOf(held, zone);
  }

  cancel = () => {
    cancelAnimationFrame(this.frame);
    this.state.set({ held: null, aim: null });
  };

  private nextFrame(lastAt: number) {
    this.frame = requestAnimationFrame(() => {
      const now = Date.now();
      this.nextFrame(now);
      this.scrollAtEdges(Math.min(now - lastAt, longestFrameMs));
      this.state.set({ aim: this.zoneAimedAt() });
    });
  }

  private zoneAimedAt(): Zone | null {
    const { pointer } = this;
    const { held } = this.state.get();
    if (!pointer || !held) return null;
    const zone = Array.from(this.zones).find(
      ({ view, within }) =>
        contains(view.current?.getBoundingClientRect(), pointer) &&
        within.every(scroller =>
          contains(nodeOf(scroller)?.getBoundingClientRect(), pointer),
        ),
    );
    return zone && wouldMove(held, zone) ? zone : null;
  }

  private scrollAtEdges(elapsedMs: number) {
    const speed = topSpeed * Math.min(1, this.atEdgeForMs / runUpMs) ** 2;
    let isAtEdge = false;
    for (const scroller of this.scrollers) {
      const node = nodeOf(scroller);
      if (!node || !this.pointer) continue;
      const pull = edgePull(
        node.getBoundingClientRect(),
        this.pointer,
        scroller.horizontal,
      );
      if (pull === 0) continue;
      isAtEdge = true;
      const step = Math.round(pull * speed * elapsedMs);
      const offset = scroller.horizontal
        ? { x: node.scrollLeft + step }
        : { y: node.scrollTop + step };
      scroller.view.current?.scrollTo({ ...offset, animated: false });
    }
    this.atEdgeForMs = isAtEdge ? this.atEdgeForMs + elapsedMs : 0;
  }
}
