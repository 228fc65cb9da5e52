import { pause } from '../clock.ts';

/** Between frames, to spare a battery that has to last the day. */
const REST_MS = 50;

/** Unlike a bitmap, it goes to the worker unconverted. A camera that is starting or stopping has none. */
function frameOf(video: HTMLVideoElement): VideoFrame | null {
  try {
    return new VideoFrame(video);
  } catch {
    return null;
  }
}

function decode(decoder: Worker, frame: VideoFrame): Promise<string[]> {
  return new Promise((resolve) => {
    decoder.onmessage = ({ data }: MessageEvent<string[]>) => {
      resolve(data);
    };
    decoder.postMessage(frame, [frame]);
  });
}

/** Reports every code in the video's frames, one frame at a time, until the signal aborts. */
export async function readCodes(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  // Metro bundles a worker only when it is named in exactly this form.
  const decoder = new Worker(new URL('./decoder-worker.web.ts', window.location.href));
  signal.addEventListener('abort', () => {
    decoder.terminate();
  });
  while (!signal.aborted) {
    // Only a new frame counts, or a camera that froze would go on showing the last picker's tag.
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    const frame = frameOf(video);
    if (frame !== null) for (const code of await decode(decoder, frame)) onCode(code);
    await pause(REST_MS, signal);
  }
}
