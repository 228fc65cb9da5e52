import { buffer } from 'node:stream/consumers';

import { formatKg, gramsFromKg, type Locale, type RouteReply } from '@harvest/domain';
import type { OfficeRoutes } from '@harvest/domain/office';

import { drawFitted, drawQrCode, newPdf } from './pdf.ts';

const WORDS = {
  en: {
    bin: 'Bin',
    farm: 'Farm',
    block: 'Block',
    crop: 'Crop',
    cultivar: 'Cultivar',
    date: 'Date',
    net: 'Net weight',
  },
  af: {
    bin: 'Krat',
    farm: 'Plaas',
    block: 'Blok',
    crop: 'Gewas',
    cultivar: 'Kultivar',
    date: 'Datum',
    net: 'Netto gewig',
  },
};
const [LEFT, WIDTH, LINE_HEIGHT] = [36, 348, 38];

/** The A5 ticket that goes to the packhouse with a bin. */
export function binTicketPdf(
  bin: RouteReply<OfficeRoutes['getBin']>,
  farmName: string,
  locale: Locale,
): Promise<Buffer> {
  const words = WORDS[locale];
  const title = `${words.bin} ${bin.binNumber}`;
  const facts = [
    [words.farm, farmName],
    ['PUC', bin.puc ?? '–'],
    [words.block, bin.blockName],
    [words.crop, bin.crop],
    [words.cultivar, bin.cultivar ?? '–'],
    [words.date, bin.date],
    [words.net, `${formatKg(gramsFromKg(bin.kg), locale)} kg`],
  ] as const;
  const pdf = newPdf('A5', title);
  drawFitted(pdf, title, { x: LEFT, y: 30, width: WIDTH, height: 54 }, 44);
  drawQrCode(pdf, bin.binNumber, { x: 105, y: 82, width: 210 });
  for (const [index, [label, value]] of facts.entries()) {
    const y = 298 + index * LINE_HEIGHT;
    pdf
      .lineWidth(0.5)
      .moveTo(LEFT, y)
      .lineTo(LEFT + WIDTH, y)
      .stroke('#999999');
    drawFitted(pdf, label, { x: LEFT, y: y + 12, width: 100, height: 20 }, 12, 'left');
    drawFitted(pdf, value, { x: LEFT + 105, y: y + 7, width: WIDTH - 105, height: 29 }, 19, 'left');
  }
  pdf.end();
  return buffer(pdf);
}
