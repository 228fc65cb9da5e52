import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';

import bwip from 'bwip-js/node';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 9;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`);

/** One byte of brightness for each pixel, row by row. */
interface Picture {
  width: number;
  height: number;
  pixels: Buffer;
}

export interface Camera {
  args: string[];
  /** Holds the QR code of a text, or a picture, before the lens. Null takes it away. */
  show: (shown: string | Picture | null) => void;
}

function pictureOfCode(text: string): Picture {
  const [code] = bwip.raw({ bcid: 'qrcode', text });
  if (code === undefined || !('pixs' in code)) throw new Error(`${text} makes no QR code.`);
  const side = code.pixx * MODULE_PIXELS;
  const moduleAt = (pixel: number): number => Math.floor(pixel / MODULE_PIXELS);
  const pixels = Array.from({ length: side * side }, (_, index) =>
    code.pixs[moduleAt(index / side) * code.pixx + moduleAt(index % side)] ? 16 : 200,
  );
  return { width: side, height: side, pixels: Buffer.from(pixels) };
}

function videoOf(picture: Picture | null): Buffer {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 200);
  if (picture !== null) {
    const { width, height, pixels } = picture;
    const corner = Math.floor((HEIGHT - height) / 2) * WIDTH + Math.floor((WIDTH - width) / 2);
    for (let y = 0; y < height; y += 1)
      pixels.copy(brightness, corner + y * WIDTH, y * width, (y + 1) * width);
  }
  return Buffer.concat([HEADER, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Chromium's fake camera, which plays a file of one frame over and over, reading it anew each time. */
export function createCamera(path: string): Camera {
  writeFileSync(path, videoOf(null));
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`],
    show(shown) {
      // Written in place, because a running camera stops at a file that is cut short.
      const file = openSync(path, 'r+');
      writeSync(file, videoOf(typeof shown === 'string' ? pictureOfCode(shown) : shown));
      closeSync(file);
    },
  };
}
