import { bagFromWire, type Bag, type KeptBag } from './bag.ts';
import { may } from './permissions.ts';
import { bagWeightFault } from './weight.ts';
import type { BagResult, SentBag } from './wire/model.ts';
import { ancestorsOf } from './lineage.ts';

export type HeldReason =
  | 'checkout_closed'
  | 'not_permitted'
  | 'instruction_recovered'
  | 'from_file'
  | 'unknown_worker'
  | 'worker_inactive'
  | 'weight_out_of_range'
  | 'already_replaced'
  | 'conflict';

/** What a server knows, under the instruction's lock, when a batch arrives. */
export interface Circumstances {
  instructionId: string;
  /** Holds every new bag: of an instruction that was made again from a receipt, or from a file. */
  heldFor: 'instruction_recovered' | 'from_file' | null;
  checkoutId: string;
  checkoutOpen: boolean;
  /** The sender's, as they are now. A disabled account has none. */
  permissions: readonly string[];
  workers: ReadonlyMap<string, { active: boolean }>;
  /** The kept bags among the batch's `relatedBagIds`, and all that corrections link to them. */
  related: Iterable<KeptBag>;
}

/** What to store and what to answer. Nothing that was sent is thrown away. */
export interface Admission {
  results: BagResult[];
  created: KeptBag[];
  /** Only `deleted` and `voidRequested` ever differ. */
  changed: { before: KeptBag; after: KeptBag }[];
  /** Other content under a known id, for the office to decide. */
  conflicts: (Bag & Pick<KeptBag, 'voidRequested'>)[];
}

interface Book extends Circumstances {
  bags: Map<string, KeptBag>;
  /** The counted replacement of each corrected bag. */
  replacements: Map<string, KeptBag>;
}

/** The ids to look up before `admitBags`: those sent, and those that they correct. */
export function relatedBagIds(sent: readonly SentBag[]): string[] {
  const ids = sent.flatMap(({ id, replaces }) => (replaces ? [id, replaces] : [id]));
  return [...new Set(ids.map((id) => id.toLowerCase()))];
}

function isPermitted(book: Book, bag: Bag): boolean {
  if (!may(book, 'harvest.record')) return false;
  if (bag.source === 'manual' && !may(book, 'harvest.manual_weight')) return false;
  if (bag.replaces === null) return true;
  const corrected = book.bags.get(bag.replaces);
  const isOwn = corrected === undefined || corrected.checkoutId === book.checkoutId;
  return isOwn && may(book, 'harvest.void_bag');
}

function isAlreadyReplaced(book: Book, { id, replaces }: Bag): boolean {
  if (replaces === null) return false;
  return replaces === id || book.replacements.has(replaces) || !!book.bags.get(replaces)?.deleted;
}

function heldReason(book: Book, bag: Bag): HeldReason | null {
  if (!book.checkoutOpen) return 'checkout_closed';
  if (book.heldFor === 'from_file') return book.heldFor;
  if (!isPermitted(book, bag)) return 'not_permitted';
  if (book.heldFor !== null) return book.heldFor;
  const worker = book.workers.get(bag.workerId);
  if (worker === undefined) return 'unknown_worker';
  if (!worker.active) return 'worker_inactive';
  return bagWeightFault(bag.weightGrams) === null ? null : 'weight_out_of_range';
}

function isSameBag(book: Book, kept: KeptBag, bag: Bag): boolean {
  return (
    kept.checkoutId === book.checkoutId &&
    kept.workerId === bag.workerId &&
    kept.binId === bag.binId &&
    kept.weightGrams === bag.weightGrams &&
    kept.source === bag.source &&
    kept.recordedAtMs === bag.recordedAtMs
  );
}

function enter(book: Book, bag: KeptBag): KeptBag {
  book.bags.set(bag.id, bag);
  if (bag.replaces !== null && bag.status === 'counted') book.replacements.set(bag.replaces, bag);
  return bag;
}

function keepNewBag(book: Book, bag: Bag): KeptBag {
  const reason =
    heldReason(book, bag) ?? (isAlreadyReplaced(book, bag) ? 'already_replaced' : null);
  const corrected = bag.replaces === null ? undefined : book.bags.get(bag.replaces);
  if (corrected !== undefined && reason === null) enter(book, { ...corrected, deleted: true });
  return enter(book, {
    ...bag,
    instructionId: book.instructionId,
    checkoutId: book.checkoutId,
    status: reason === null ? 'counted' : 'held',
    reason,
    // Batches arrive in any order, so a correction can be here before the bag that it corrects.
    deleted: book.replacements.get(bag.id)?.checkoutId === book.checkoutId,
    voidRequested: false,
  });
}

/** A phone voids a bag that the office has given to somebody else, so the office has to choose. */
function askOfficeToVoid(book: Book, kept: KeptBag): void {
  const moved = [...book.bags.values()].find(
    (bag) => bag.checkoutId === null && !bag.deleted && ancestorsOf(book.bags, bag).includes(kept),
  );
  if (moved?.voidRequested === false) enter(book, { ...moved, voidRequested: true });
}

/** Once a correction counts or is void, no earlier form of its bag may count, held ones between them or not. */
function voidSuperseded(book: Book): void {
  for (const bag of [...book.bags.values()]) {
    if (bag.replaces === null || (bag.status !== 'counted' && !bag.deleted)) continue;
    for (const earlier of ancestorsOf(book.bags, bag)) {
      if (earlier.checkoutId !== bag.checkoutId) break;
      if (!earlier.deleted) enter(book, { ...earlier, deleted: true });
    }
  }
}

function applyVoid(book: Book, kept: KeptBag): KeptBag {
  if (kept.deleted) {
    askOfficeToVoid(book, kept);
    return kept;
  }
  const isGranted =
    book.checkoutOpen && may(book, 'harvest.record') && may(book, 'harvest.void_bag');
  if (isGranted) return enter(book, { ...kept, deleted: true });
  return kept.voidRequested ? kept : enter(book, { ...kept, voidRequested: true });
}

function resultOf(id: string, { status, deleted, reason }: KeptBag): BagResult {
  if (status === 'counted') return { id, status, deleted };
  // To the phone that repeats it, a dismissed bag is still one that does not count.
  return { id, status: 'held', deleted, reason: reason ?? status };
}

/** Decides a batch, bag by bag and in order. Sending it again changes nothing more. */
export function admitBags(circumstances: Circumstances, sent: readonly SentBag[]): Admission {
  const book: Book = { ...circumstances, bags: new Map(), replacements: new Map() };
  for (const kept of circumstances.related) enter(book, kept);
  const stored = new Map(book.bags);
  const admission: Admission = { results: [], created: [], changed: [], conflicts: [] };

  for (const sentBag of sent) {
    const bag = bagFromWire(sentBag);
    const known = book.bags.get(bag.id);
    if (known !== undefined && !isSameBag(book, known, bag)) {
      const reason = heldReason(book, bag) ?? 'conflict';
      admission.conflicts.push({ ...bag, voidRequested: sentBag.deleted === true });
      admission.results.push({ id: sentBag.id, status: 'held', deleted: false, reason });
      continue;
    }
    const kept = known ?? keepNewBag(book, bag);
    admission.results.push(resultOf(sentBag.id, sentBag.deleted ? applyVoid(book, kept) : kept));
  }

  voidSuperseded(book);
  for (const after of book.bags.values()) {
    const before = stored.get(after.id);
    if (before === undefined) admission.created.push(after);
    else if (before !== after) admission.changed.push({ before, after });
  }
  return admission;
}
