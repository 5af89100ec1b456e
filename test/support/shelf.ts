import {
  Document,
  editJob,
  Job,
  openBackorders,
  Part,
  sumOf,
} from '@pilotlight/domain';
import { Books } from './books';
import { moved, stocked } from './stock';

/** A shop in memory with one part in stock. */
export class Shelf extends Books {
  readonly partId: string;

  constructor(onHand: number, values: object = {}) {
    super();
    this.partId = this.add(stocked(onHand, values));
  }

  get part() {
    return this.rows.find(Part, this.partId);
  }

  /** On hand, and on backorder. */
  get counts() {
    return [
      this.part.onHand,
      sumOf(openBackorders(this.rows), ({ qty }) => qty),
    ];
  }

  get status() {
    return this.rows.find(Job, this.job.id).status;
  }

  get invoices() {
    return this.rows.all(Document);
  }

  use = (qty: number, jobId = this.job.id, actor = this.owner) =>
    this.add(moved('use', this.partId, qty, { jobId }), actor);
  move = (kind: string, qty: number, values = {}) =>
    this.add(moved(kind, this.partId, qty, values));
  mark = (status, id = this.job.id) => this.add(editJob.with({ id, status }));
}
