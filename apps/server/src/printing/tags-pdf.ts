import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import type { Locale } from '@harvest/domain';

import type { WorkerRow } from '../database/tables.ts';
import { chunks } from '../database/writing.ts';
import { drawFitted, drawQrCode, newPdf, type Pdf } from './pdf.ts';

/** In points: nine tags of 63 by 88 mm on A4, inside any printer's margins. */
const GRID = { columns: 3, rows: 3, width: 180, height: 250, left: 27.5, top: 46 };
const WORDS = {
  en: { tags: 'Tags', spare: 'Spare tag' },
  af: { tags: 'Kaartjies', spare: 'Spaarkaartjie' },
};

function drawTag(pdf: Pdf, place: number, worker: WorkerRow, footer: string): void {
  const left = GRID.left + (place % GRID.columns) * GRID.width;
  const top = GRID.top + Math.floor(place / GRID.columns) * GRID.height;
  const line = (y: number, height: number): Record<'x' | 'y' | 'width' | 'height', number> => ({
    x: left + 10,
    y: top + y,
    width: GRID.width - 20,
    height,
  });
  pdf.lineWidth(0.4).rect(left, top, GRID.width, GRID.height).stroke('#999999');
  drawQrCode(pdf, worker.tagCode, line(2, 0));
  if (worker.spare === 1)
    pdf
      .moveTo(left + 20, top + 190)
      .lineTo(left + GRID.width - 20, top + 190)
      .stroke('black');
  else drawFitted(pdf, worker.name, line(160, 40), 16);
  drawFitted(pdf, worker.workerNumber, line(200, 32), 26);
  drawFitted(pdf, footer, line(233, 15), 8);
}

/** The workers' tags, to cut out: a QR code, the name and the number. A spare has a line for a name. */
export async function tagsPdf(
  workers: WorkerRow[],
  farmName: string,
  locale: Locale,
): Promise<Buffer> {
  const words = WORDS[locale];
  const pdf = newPdf('A4', words.tags);
  const bytes = buffer(pdf);
  for (const [index, page] of chunks(workers, GRID.columns * GRID.rows).entries()) {
    if (index > 0) pdf.addPage();
    for (const [place, worker] of page.entries())
      drawTag(pdf, place, worker, worker.spare === 1 ? `${farmName} · ${words.spare}` : farmName);
    // Uploads go on between the pages.
    await setImmediate();
  }
  pdf.end();
  return bytes;
}
