import { setImmediate as breathe } from 'node:timers/promises';
import {
  derivedId,
  Intake,
  invalid,
  layoutOf,
  type Candidate,
  type ImportChoices,
  type Importer,
  type ImportKind,
  type ImportReport,
} from '@pilotlight/domain';
import type { Caller } from '../http/route';
import type { Services } from '../services';
import { existingRecords, mergedAwayIds } from './existing';
import { readFile } from './file';

/** About how many of the file's rows are written under one hold of the shop's lock. */
const rowsPerWrite = 200;
const longestStretchMs = 10;

interface Order extends ImportChoices {
  kind: ImportKind;
  bytes: Buffer;
  dryRun: boolean;
}

/** Goes through a long list, letting other requests in as it goes. */
async function gently<T>(items: readonly T[], visit: (item: T) => void) {
  let since = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - since < longestStretchMs) continue;
    await breathe();
    since = performance.now();
  }
}

function* inChunks<T extends Candidate<unknown>>(candidates: readonly T[]) {
  let chunk: T[] = [];
  let rows = 0;
  for (const candidate of candidates) {
    chunk.push(candidate);
    rows += candidate.rows.length;
    if (rows < rowsPerWrite) continue;
    yield chunk;
    [chunk, rows] = [[], 0];
  }
  if (chunk.length > 0) yield chunk;
}

export async function runImport<
  Role extends string,
  Identity,
  Draft extends Identity,
>(
  { database, secrets, writer }: Services,
  caller: Caller,
  importer: Importer<Role, Identity, Draft>,
  { kind, bytes, dryRun, ...choices }: Order,
): Promise<ImportReport> {
  const { shopId } = caller;
  const { sheet, names } = await readFile(
    bytes,
    importer.vocabulary,
    choices.sheet,
  );
  const layout = layoutOf(importer.vocabulary, sheet.rows, choices);
  if (layout.obstacle && !dryRun) throw invalid(layout.obstacle, 'columns');
  const intake = new Intake(importer, layout, caller);
  await gently(sheet.rows, row => intake.take(row));

  const existing = importer.newRegister();
  const usedIds = new Set(await mergedAwayIds(database, shopId));
  for await (const page of existingRecords<Identity>(database, shopId, kind)) {
    await gently(page, record => {
      usedIds.add(record.id);
      existing.add(record);
    });
  }

  // The same row always gets the same id. That stops a second import running at this moment, and
  // knows a customer since renamed or erased. It is keyed, so that an id gives no details away.
  const fresh: (Candidate<Draft> & { id: string })[] = [];
  await gently(intake.candidates(), candidate => {
    if (existing.find(candidate.draft)) return;
    const id = derivedId(
      shopId,
      kind,
      secrets.sign('imports', importer.keyOf(candidate.draft)),
    );
    if (!usedIds.has(id)) fresh.push({ ...candidate, id });
    usedIds.add(id);
  });

  const created = dryRun ? fresh : [];
  for (const chunk of inChunks(dryRun ? [] : fresh)) {
    const added = await writer.change(caller, change =>
      chunk.filter(({ id, draft }) => importer.add(change, id, draft)),
    );
    created.push(...added);
  }
  return { ...intake.report(created), sheet: sheet.name, sheets: names };
}
