// Draws the app's mark, a picking bag on a hanging scale, at every size that a platform asks for.
import { readFile, writeFile } from 'node:fs/promises';

import { initWasm, Resvg } from '@resvg/resvg-wasm';

const GREEN = '#14632f';

// Drawn on a square of 100 with the holes masked out, so that Android can tint it.
const MARK = `
  <mask id="mark">
    <g fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="50" cy="17" r="13"/>
      <path d="M50 18l5-6M50 30v8M28 55l22-17 22 17"/>
    </g>
    <path fill="#fff" d="M24 53h52c4 10 7 20 7 29 0 11-7 16-17 16H34c-10 0-17-5-17-16 0-9 3-19 7-29z"/>
    <path d="M37 88c-3-16 8-25 28-24 1 19-10 28-28 24z"/>
    <path d="M36 89l17-15" stroke="#fff" stroke-width="2.5" stroke-linecap="round"/>
  </mask>
  <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>`;

/** `share` is how much of the side the mark takes: launchers crop to a circle within the square. */
const PICTURES = [
  { file: 'assets/icon.png', sidePx: 1024, share: 0.7, ground: GREEN },
  { file: 'assets/mark.png', sidePx: 1024, share: 0.5, ground: 'none' },
  { file: 'assets/favicon.png', sidePx: 48, share: 0.86, ground: GREEN },
  { file: 'public/icon-192.png', sidePx: 192, share: 0.7, ground: GREEN },
  { file: 'public/icon-512.png', sidePx: 512, share: 0.64, ground: GREEN },
];

await initWasm(readFile(new URL(import.meta.resolve('@resvg/resvg-wasm/index_bg.wasm'))));

for (const { file, sidePx, share, ground } of PICTURES) {
  const margin = String(50 * (1 - share));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(${margin} ${margin}) scale(${String(share)})">${MARK}</g>
  </svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: sidePx } }).render();
  await writeFile(new URL(`../${file}`, import.meta.url), picture.asPng());
}
