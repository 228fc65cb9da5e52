import type { BarcodeType, CameraViewProps } from 'expo-camera';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ask, statusOf } from './permissions.ts';

const views = new Set<CameraViewProps>();

function resultOf(text: string, type: BarcodeType): { type: string; data: string; raw?: string } {
  if (Platform.OS === 'android') return { type, raw: text, data: text.replace(/^\w+:(?!\/)/, '') };
  const isUpc = type === 'upc_a' || type === 'ean13';
  return isUpc
    ? { type: 'ean13', data: text.padStart(13, '0').replace(/^0/, '') }
    : { type, data: text };
}

export const camera = {
  isRunning: (): boolean => views.size > 0,
  isTorchOn: (): boolean => [...views].some(({ enableTorch }) => enableTorch),
  /** Holds a code in view for three frames. */
  show(text: string, type: BarcodeType = 'qr'): void {
    const size = { width: 1, height: 1 };
    const result = {
      ...resultOf(text, type),
      cornerPoints: [],
      bounds: { origin: { x: 0, y: 0 }, size },
    };
    for (const view of [...views, ...views, ...views]) {
      const isRead = view.barcodeScannerSettings?.barcodeTypes.includes(type) ?? true;
      if (isRead && statusOf('camera').granted) view.onBarcodeScanned?.(result);
    }
  },
  reset: (): void => views.clear(),
};

function CameraView(props: CameraViewProps): null {
  useEffect(() => {
    views.add(props);
    return () => void views.delete(props);
  }, [props]);
  return null;
}

export const expoCamera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => statusOf('camera'),
    requestCameraPermissionsAsync: async () => ask('camera'),
  },
};
