import type { Bag, BagStatus, Bin, Details, Mark } from '@harvest/domain';

/** A bag on this phone: one recorded here, or one that the feed brought. */
export interface LocalBag extends Bag {
  instructionId: string;
  checkoutId: string | null;
  /** The server's word on it. Null until the server has named it. */
  status: BagStatus | null;
  reason: string | null;
  /** The server has voided it. */
  deleted: boolean;
  /** A void made on this phone, and whether the server has heard of it. */
  voiding: 'none' | 'wanted' | 'heard';
  /** How much the feed has shown of it. What the feed lacks, a restore has lost. */
  inFeed: 'nothing' | 'bag' | 'bag_and_void';
  /** The code with which the server turned its whole batch away. */
  refusal: string | null;
  leftWithOffice: boolean;
  savedToFile: boolean;
}

export interface LocalBin {
  id: string;
  instructionId: string;
  binNumber: string;
  capacityGrams: number;
  status: Bin['status'];
  openedAtMs: number;
  closedAtMs: number | null;
  /** The check-out under which this phone opened or filled it. Null for any other bin. */
  checkoutId: string | null;
  /** The status that the server last took, and the one that the feed last showed. */
  confirmed: Bin['status'] | null;
  inFeed: Bin['status'] | null;
}

/** A mark of the roll call: one made here, or one that the feed brought. */
export interface LocalMark
  extends Mark, Pick<LocalBag, 'instructionId' | 'status' | 'refusal' | 'savedToFile'> {
  inFeed: boolean;
}

/** A check-out that this phone holds, or held. */
export interface OwnCheckout {
  id: string;
  instructionId: string;
  binLetter: string;
  receipt: string;
  /** By the server's clock. Null until this phone has handed in, whatever the office does. */
  handedInAtMs: number | null;
}

export type DayDetails = Pick<Details, 'instruction' | 'roster' | 'teams' | 'checkouts'>;

/** Where this phone stands with one instruction. */
export interface DayState {
  instructionId: string;
  cursor: string | null;
  /** Null when the details must be fetched again. */
  detailsVersion: string | null;
  syncedAtMs: number | null;
  currentBinId: string | null;
  /** The date on which the supervisor agreed to record for an instruction of another date. */
  otherDateAgreedOn: string | null;
  /** Handed in, with everything seen on the server. Launch leaves such a day on disk. */
  settled: boolean;
}

/** All that the store has of one instruction. */
export interface DayRecords {
  state: DayState;
  details: DayDetails;
  checkouts: OwnCheckout[];
  bins: LocalBin[];
  bags: LocalBag[];
  marks: LocalMark[];
}

/** Records to put in place of those with the same id, all or nothing. */
export interface DayChange extends Partial<DayRecords> {
  removedBagIds?: string[];
  removedBinIds?: string[];
  removedMarkIds?: string[];
}
