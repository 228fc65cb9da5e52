export interface KeyboardReaderProps {
  /** Called once for each code that the reader types. */
  onCode: (text: string) => void;
}

/** A reader types without pausing, so keys from longer ago than this were strays. */
export const STRAY_AFTER_MS = 1000;
