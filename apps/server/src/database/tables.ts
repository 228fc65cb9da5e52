import type { Bin, Instruction, KeptBag, KeptMark, Locale, Role } from '@harvest/domain';
import type { AuditEntry, Wage } from '@harvest/domain/office';
import type { Kysely } from 'kysely';

/** 0 or 1, since SQLite has no booleans. */
type Flag = number;

interface Owned {
  orgId: string;
  id: string;
}

interface OfInstruction {
  orgId: string;
  instructionId: string;
}

export interface OrganisationRow {
  id: string;
  name: string;
  timeZone: string;
  demo: Flag;
  /** A new token whenever a worker changes. */
  rosterVersion: string;
  /** It has a minimum wage. Kept here, since every request reads this row. */
  usesPay: Flag;
}

export interface UserRow extends Owned {
  /** In lower case, and unique on the server. */
  email: string;
  name: string;
  role: Role;
  /** Apart by spaces. */
  permissions: string;
  locale: Locale;
  passwordHash: string;
  disabled: Flag;
}

export interface SessionRow extends Owned {
  userId: string;
  kind: 'phone' | 'console';
  deviceId: string | null;
  /** Of the newest refresh token that has been used. Older ones no longer work. */
  generation: number;
  lastHeardAtMs: number;
  ended: Flag;
}

export interface WorkerRow extends Owned {
  workerNumber: string;
  /** The number and the tag in their normal form, in which each is unique. */
  numberKey: string;
  tagCode: string;
  tagKey: string;
  name: string;
  /** The standing team. Each instruction keeps its own copy of who was in it. */
  teamId: string | null;
  active: Flag;
  spare: Flag;
  mergedInto: string | null;
}

interface BlockRow extends Owned {
  name: string;
  nameKey: string;
  crop: string;
  cultivar: string | null;
  hectares: number | null;
  puc: string | null;
}

export interface InstructionRow extends Owned {
  date: string;
  blockId: string;
  blockName: string;
  crop: string;
  targetGrams: number;
  workdayStart: string;
  workdayEnd: string;
  breakStart: string | null;
  breakEnd: string | null;
  /** With an hourly rate, `perKgCents` is the bonus. With none it is the piece rate, if there is one. */
  hourlyCents: number | null;
  perKgCents: number | null;
  /** The revision up to which closed pay sheets have taken it in. */
  paidRevision: number | null;
  binCapacityGrams: number;
  tareGrams: number;
  status: Instruction['status'];
  recovered: Flag;
  /** Rises with every write to the instruction or to anything of it. */
  revision: number;
  /** A new token whenever it, its teams or its check-outs change. */
  detailsVersion: string;
}

export interface CheckoutRow extends Owned, OfInstruction {
  supervisorId: string;
  deviceId: string;
  binLetter: string;
  checkedOutAtMs: number;
  handedInAtMs: number | null;
  unverified: Flag;
  /** The proof that it was handed in with, as `count:digest`. */
  proof: string | null;
}

export interface BinRow extends Owned, OfInstruction {
  binNumber: string;
  numberKey: string;
  capacityGrams: number;
  status: Bin['status'];
  openedBy: string;
  openedAtMs: number;
  closedAtMs: number | null;
  revision: number;
}

export interface BagRow extends Omit<KeptBag, 'deleted' | 'voidRequested'> {
  orgId: string;
  supervisorId: string;
  receivedAtMs: number;
  deleted: Flag;
  /** A void that a phone asked for and could not grant itself. */
  voidWish: 'open' | 'decided' | null;
  revision: number;
}

/** Other content that was sent under a known bag id. Its own id is a hash of that content. */
export interface ConflictRow extends Owned, OfInstruction {
  checkoutId: string;
  bagId: string;
  json: string;
  receivedAtMs: number;
  decided: Flag;
}

export interface AuditRow extends Owned {
  atMs: number;
  userId: string;
  action: AuditEntry['action'];
  reason: string;
  instructionId: string | null;
  subject: string;
  /** Apart by spaces. */
  bagIds: string;
  grams: number;
}

export interface MarkRow extends Omit<KeptMark, 'present'>, OfInstruction {
  present: Flag;
  markedBy: string;
  revision: number;
}

/** A worker's day, or an adjustment to it, as it was closed. */
export interface PayLineRow extends Wage {
  orgId: string;
  /** The date under which sheets show it: its own, or for an adjustment the last of its period. */
  sheetDate: string;
  date: string;
  workerId: string;
  workerNumber: string;
  name: string;
  /** A `Working`, as JSON. */
  working: string;
}

export interface Tables {
  server: { name: string; value: string };
  signInFailures: { key: string; count: number; firstAtMs: number };
  organisations: OrganisationRow;
  users: UserRow;
  sessions: SessionRow;
  teams: Owned & { name: string; nameKey: string };
  workers: WorkerRow;
  blocks: BlockRow;
  instructions: InstructionRow;
  instructionTeams: Owned & OfInstruction & { name: string };
  members: OfInstruction & { workerId: string; teamId: string };
  revisions: OfInstruction & { revision: number; token: string };
  checkouts: CheckoutRow;
  bins: BinRow;
  bags: BagRow;
  conflicts: ConflictRow;
  /** The sums of the counted bags, kept in the same transaction as the bags. */
  totals: OfInstruction & {
    kind: 'worker' | 'bin';
    /** A worker's team on the instruction, or empty for none. Null for a bin. */
    teamId: string | null;
    subjectId: string;
    bags: number;
    grams: number;
  };
  /** A month's totals by one kind of group. They hold only while the stamp does. */
  monthSums: { orgId: string; month: string; kind: string; stamp: string; json: string };
  audit: AuditRow;
  marks: MarkRow;
  minimumWages: { orgId: string; fromDate: string; hourlyCents: number };
  payPeriods: {
    orgId: string;
    fromDate: string;
    toDate: string;
    closedAtMs: number;
    closedBy: string;
  };
  payLines: PayLineRow;
}

export type Database = Kysely<Tables>;
