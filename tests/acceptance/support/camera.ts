import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';

import bwip from 'bwip-js/node';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 9;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`);

function drawQrCode(brightness, text) {
  const [{ pixs, pixx: size }] = bwip.raw({ bcid: 'qrcode', text });
  const [left, top] = [WIDTH, HEIGHT].map((side) => Math.floor((side - size * MODULE_PIXELS) / 2));
  for (let y = 0; y < size * MODULE_PIXELS; y += 1) {
    for (let x = 0; x < size * MODULE_PIXELS; x += 1) {
      const isDark = pixs[Math.floor(y / MODULE_PIXELS) * size + Math.floor(x / MODULE_PIXELS)];
      if (isDark) brightness[(top + y) * WIDTH + left + x] = 16;
    }
  }
}

function drawPicture(brightness, { width, height, pixels }) {
  const [left, top] = [(WIDTH - width) / 2, (HEIGHT - height) / 2].map(Math.floor);
  for (let y = 0; y < height; y += 1)
    pixels.copy(brightness, (top + y) * WIDTH + left, y * width, (y + 1) * width);
}

function videoOf(shown) {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 200);
  if (typeof shown === 'string') drawQrCode(brightness, shown);
  else if (shown !== null) drawPicture(brightness, shown);
  return Buffer.concat([HEADER, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Chromium's fake camera, which plays a file of one frame over and over, reading it anew each time. */
export function createCamera(path) {
  writeFileSync(path, videoOf(null));
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`],
    /** Holds the QR code of a text, or a grey picture, before the lens. Null takes it away. */
    show(shown) {
      // Written in place, because a running camera stops at a file that is cut short.
      const file = openSync(path, 'r+');
      writeSync(file, videoOf(shown));
      closeSync(file);
    },
  };
}
