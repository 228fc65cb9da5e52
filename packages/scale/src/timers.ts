/** Elapsed time and timers. Both ignore changes to the date, so a corrected clock skews nothing. */
export interface Timers {
  elapsedMs(): number;
  /** Runs the action once after the delay, and returns a function that cancels it. */
  after(delayMs: number, action: () => void): () => void;
}
