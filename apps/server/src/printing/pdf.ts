import { fileURLToPath } from 'node:url';

import PdfDocument from 'pdfkit';
import { encode } from 'uqr';

export type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  y: number;
  width: number;
}

const SMALLEST_TYPE = 6;

/** PDF's own fonts lack letters that pickers' names have, so Inter is put in. */
export const FONT = fileURLToPath(
  import.meta.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
);

/** An empty document. */
export function newPdf(size: 'A4' | 'A5', title: string): Pdf {
  return new PdfDocument({ size, font: FONT, margin: 0, info: { Title: title } });
}

/** Draws a QR code as a square, with its quiet zone inside the box. */
export function drawQrCode(pdf: Pdf, text: string, { x, y, width }: Box): void {
  // A quarter of it can be under mud.
  const { data, size } = encode(text, { ecc: 'Q', border: 4 });
  const squares = data.flatMap((modules, row) =>
    modules.flatMap((isDark, column) => (isDark ? [`${column} ${row} 1 1 re`] : [])),
  );
  pdf
    .save()
    .translate(x, y)
    .scale(width / size)
    .addContent(squares.join('\n'))
    .fill('black')
    .restore();
}

/** Writes text in the largest type, up to that size, in which all of it fits that height. */
export function drawFitted(
  pdf: Pdf,
  text: string,
  box: Box & { height: number },
  size: number,
  align: 'left' | 'center' = 'center',
): void {
  const { x, y, width, height } = box;
  let fitted = size;
  while (pdf.fontSize(fitted).heightOfString(text, { width }) > height && fitted > SMALLEST_TYPE)
    fitted -= 1;
  pdf.text(text, x, y, { width, align });
}
