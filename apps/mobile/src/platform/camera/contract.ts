export interface ScannerProps {
  /** Called for every sighting, for as long as the code is in view. */
  onCode: (text: string) => void;
  torch: boolean;
}

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied' | 'unavailable';
}
