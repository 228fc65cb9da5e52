import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';

import { closeCamera, openCamera } from './camera/access.web.ts';
import type { ScannerProps } from './camera/contract.ts';
import { readCodes } from './camera/read-codes.web.ts';
import { pause } from './clock.ts';
import { reportError } from './report-error.ts';

export { useCameraAccess } from './camera/access.web.ts';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const REOPEN_AFTER_MS = 1000;

/** Keeps the camera running until the signal aborts, also after another app has had it. */
async function runCamera(
  onStream: (stream: MediaStream) => void,
  signal: AbortSignal,
): Promise<void> {
  let stream: MediaStream | undefined;
  while (!signal.aborted) {
    if (!stream?.active) {
      stream = await openCamera().catch((error: unknown) => {
        reportError(error);
        return undefined;
      });
      if (stream) onStream(stream);
    }
    await pause(REOPEN_AFTER_MS, signal);
  }
  if (stream) closeCamera(stream);
}

/** Fills its parent with the back camera's view, and reads tags while it is mounted. */
export function Scanner({ onCode, torch }: ScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const report = useEffectEvent(onCode);

  useEffect(() => {
    const video = videoRef.current;
    if (video === null) return;
    const mounted = new AbortController();
    void runCamera((stream) => {
      video.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
    }, mounted.signal);
    readCodes(
      video,
      (text) => {
        report(text);
      },
      mounted.signal,
    ).catch(reportError);
    return () => {
      mounted.abort();
    };
  }, []);

  useEffect(() => {
    if (track === undefined || !('torch' in track.getCapabilities())) return;
    const light: MediaTrackConstraintSet & { torch: boolean } = { torch };
    track.applyConstraints({ advanced: [light] }).catch(reportError);
  }, [track, torch]);

  return <video ref={videoRef} style={FILL} autoPlay muted playsInline />;
}
