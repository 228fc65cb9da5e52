import { useEffect, useState } from 'react';

import type { CameraAccess } from './contract.ts';

/** Starts the back camera, at a size that a cheap phone decodes quickly. */
export function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } },
  });
}

/** Stops the camera, and with it the torch. */
export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function readAccess(permission: PermissionStatus): Promise<CameraAccess['state']> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(({ kind }) => kind === 'videoinput')) return 'unavailable';
  if (permission.state !== 'prompt') return permission.state;
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
}

async function watchAccess(
  onState: (state: CameraAccess['state']) => void,
  signal: AbortSignal,
): Promise<void> {
  const permission = await navigator.permissions.query({ name: 'camera' });
  const look = (): void => void readAccess(permission).then(onState);
  permission.addEventListener('change', look, { signal });
  navigator.mediaDevices.addEventListener('devicechange', look, { signal });
  onState(await readAccess(permission));
}

/** Asks for the camera when first mounted, and follows a change in the site's settings. */
export function useCameraAccess(): CameraAccess {
  const [state, setState] = useState<CameraAccess['state']>('asking');
  useEffect(() => {
    const mounted = new AbortController();
    watchAccess(setState, mounted.signal).catch(() => {
      setState('unavailable');
    });
    return () => {
      mounted.abort();
    };
  }, []);
  return { state };
}
