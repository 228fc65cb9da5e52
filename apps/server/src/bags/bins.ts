import { gramsFromKg, normaliseCode, type SentBin } from '@harvest/domain';

import type { BinRow } from '../database/tables.ts';
import { insertRows, isAmong } from '../database/writing.ts';
import { withRevisions, type Locked } from '../instructions/writing.ts';

const CLOSE_BIN = `on conflict ("orgId", "instructionId", id) do update
  set status = excluded.status, "closedAtMs" = excluded."closedAtMs", revision = excluded.revision`;

function rowOf({ instruction }: Locked, openedBy: string, bin: SentBin): Omit<BinRow, 'revision'> {
  return {
    orgId: instruction.orgId,
    instructionId: instruction.id,
    id: bin.id.toLowerCase(),
    binNumber: bin.binNumber,
    numberKey: normaliseCode(bin.binNumber),
    capacityGrams: gramsFromKg(bin.capacityKg),
    status: bin.status,
    openedBy,
    openedAtMs: Date.parse(bin.openedAt),
    closedAtMs: bin.status === 'full' && bin.closedAt ? Date.parse(bin.closedAt) : null,
  };
}

interface SentBins {
  bins: SentBin[];
  sentBy: string;
  closesOnlyOwn?: boolean;
}

/** Stores the bins that are new, and closes those that are now full. Full is one-way. */
export async function writeBins(locked: Locked, sent: SentBins[]): Promise<void> {
  const wishes = sent.flatMap(({ bins, sentBy, closesOnlyOwn }) =>
    bins.map((bin) => ({ row: rowOf(locked, sentBy, bin), closesOnlyOwn })),
  );
  if (wishes.length === 0) return;
  const ids = wishes.map(({ row }) => row.id);
  const stored = await locked.db
    .selectFrom('bins')
    .where('instructionId', '=', locked.instruction.id)
    .where(isAmong(locked, locked.instruction.orgId, 'id', ids))
    .select(['id', 'status', 'openedBy'])
    .execute();
  const known = new Map(stored.map((bin) => [bin.id, bin]));
  const news = new Map<string, Omit<BinRow, 'revision'>>();
  for (const { row, closesOnlyOwn } of wishes) {
    const { id, status, closedAtMs } = row;
    const before = known.get(id) ?? { ...row, status: null };
    if (before.status === 'full' || before.status === status) continue;
    if (closesOnlyOwn && before.openedBy !== row.openedBy) continue;
    known.set(id, { ...before, status });
    news.set(id, { ...(news.get(id) ?? row), status, closedAtMs });
  }
  await insertRows(locked, 'bins', withRevisions(locked, [...news.values()]), CLOSE_BIN);
}
