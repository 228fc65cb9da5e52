import type { Clock } from '../ports.ts';

/** A camera misses frames, so a tag has left the view only after so long without it. */
const TAG_GONE_MS = 1500;
const CAMERA_START_MS = 1500;

/** The tags that the camera has reported, and that have not left its view since. */
export interface TagsInView {
  has: (tag: string) => boolean;
  note: (tag: string) => void;
  /** Says that the camera runs, until the result is called. While it does not, no tag leaves. */
  watch: () => () => void;
}

/** An empty view. */
export function createTagsInView(clock: Clock): TagsInView {
  const lastSeenMs = new Map<string, number>();

  function forgetGone(): void {
    const nowMs = clock.elapsedMs();
    for (const [tag, atMs] of lastSeenMs) if (nowMs - atMs >= TAG_GONE_MS) lastSeenMs.delete(tag);
  }

  return {
    has(tag) {
      forgetGone();
      return lastSeenMs.has(tag);
    },
    note: (tag) => void lastSeenMs.set(tag, clock.elapsedMs()),
    watch() {
      for (const tag of lastSeenMs.keys()) lastSeenMs.set(tag, clock.elapsedMs() + CAMERA_START_MS);
      return forgetGone;
    },
  };
}
