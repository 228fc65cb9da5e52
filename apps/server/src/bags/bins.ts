import { gramsFromKg, normaliseCode, type SentBin } from '@harvest/domain';

import type { BinRow } from '../database/tables.ts';
import { chunks, insertRows } from '../database/writing.ts';
import { revisionFor, ROWS_PER_REVISION, type Locked } from '../instructions/writing.ts';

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

/** Stores the bins that are new, and closes those that are now full. Full is one-way. */
export async function writeBins(
  locked: Locked,
  openedBy: string,
  sent: SentBin[],
  closes: 'any' | 'own' = 'any',
): Promise<void> {
  const { orgId, id: instructionId } = locked.instruction;
  for (const some of chunks(sent, ROWS_PER_REVISION)) {
    const rows = some.map((bin) => rowOf(locked, openedBy, bin));
    const stored = await locked.db
      .selectFrom('bins')
      .where('orgId', '=', orgId)
      .where('instructionId', '=', instructionId)
      .where(
        'id',
        'in',
        rows.map((row) => row.id),
      )
      .select(['id', 'status', 'openedBy'])
      .execute();
    const statuses = new Map(stored.map((bin) => [bin.id, bin.status]));
    const barred = stored.filter((bin) => closes === 'own' && bin.openedBy !== openedBy);
    const news = new Map<string, (typeof rows)[number]>();
    for (const row of rows) {
      if (statuses.get(row.id) === 'full' || statuses.get(row.id) === row.status) continue;
      if (barred.some(({ id }) => id === row.id)) continue;
      statuses.set(row.id, row.status);
      news.set(row.id, row);
    }
    if (news.size === 0) continue;
    const revision = await revisionFor(locked, news.size);
    await insertRows(
      locked,
      'bins',
      Array.from(news.values(), (row) => ({ ...row, revision })),
      CLOSE_BIN,
    );
  }
}
