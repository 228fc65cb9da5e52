// Answers each frame with the codes in it. In a worker, so that decoding never delays a save.
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const TAGS: ReaderOptions = {
  formats: ['QRCode', 'Code128', 'Code39', 'EAN13', 'EAN8', 'UPCA', 'UPCE'],
  textMode: 'Plain',
  tryInvert: false,
};

// Left to itself, the library fetches its decoder from a CDN.
void prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });

const canvas = new OffscreenCanvas(0, 0);
const context = canvas.getContext('2d', { willReadFrequently: true });

async function decode(frame: VideoFrame): Promise<string[]> {
  if (context === null) throw new Error('This browser cannot draw in a worker.');
  canvas.width = frame.displayWidth;
  canvas.height = frame.displayHeight;
  context.drawImage(frame, 0, 0);
  frame.close();
  const codes = await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height), TAGS);
  return codes.map(({ text }) => text);
}

self.onmessage = async ({ data }: MessageEvent<VideoFrame>): Promise<void> => {
  const codes = await decode(data).catch((error: unknown) => {
    console.error(error);
    return [];
  });
  self.postMessage(codes);
};
