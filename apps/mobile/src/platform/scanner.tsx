import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAccess, ScannerProps } from './camera/contract.ts';
import { watchForeground } from './foreground.ts';
import { reportError } from './report-error.ts';

const TAGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'upc_e'],
};

/** Fills its parent with the back camera's view, and reads tags while it is mounted. */
export function Scanner({ onCode, torch }: ScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={TAGS}
      onMountError={reportError}
      onBarcodeScanned={({ raw, data }) => {
        // On Android `data` is tidied for display.
        onCode(raw ?? data);
      }}
    />
  );
}

async function readAccess(mayAsk: boolean): Promise<CameraAccess['state']> {
  const known = await Camera.getCameraPermissionsAsync();
  const shouldAsk = mayAsk && !known.granted && known.canAskAgain;
  const { granted } = shouldAsk ? await Camera.requestCameraPermissionsAsync() : known;
  return granted ? 'granted' : 'denied';
}

/** Asks for the camera when first mounted, and looks again on each return from the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [state, setState] = useState<CameraAccess['state']>('asking');
  useEffect(() => {
    let mayAsk = true;
    return watchForeground((isInFront) => {
      if (!isInFront) return;
      readAccess(mayAsk).then(setState, () => {
        setState('unavailable');
      });
      mayAsk = false;
    });
  }, []);
  return { state };
}
