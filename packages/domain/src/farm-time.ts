export const DEFAULT_TIME_ZONE = 'Africa/Johannesburg';
export const DAY_MS = 86_400_000;

/** Making a format takes far longer than using it. */
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

/** What a clock on the farm's wall shows at that moment, as if the farm were on UTC. */
function wallClockMs(epochMs: number, timeZone: string): number {
  const parts = formatFor(timeZone).formatToParts(epochMs);
  const part = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((candidate) => candidate.type === type)?.value);
  return Date.UTC(part('year'), part('month') - 1, part('day'), part('hour'), part('minute'));
}

/** The farm's date at that moment, as `YYYY-MM-DD`. */
export function farmDate(epochMs: number, timeZone: string): string {
  return new Date(wallClockMs(epochMs, timeZone)).toISOString().slice(0, 10);
}

/** The farm's time of day at that moment, as `hh:mm`. */
export function farmTime(epochMs: number, timeZone: string): string {
  return new Date(wallClockMs(epochMs, timeZone)).toISOString().slice(11, 16);
}

/** The moment at which the farm's clocks show that date and `hh:mm`. */
export function farmMomentMs(date: string, time: string, timeZone: string): number {
  const shownMs = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (epochMs: number): number => wallClockMs(epochMs, timeZone) - epochMs;
  // The first guess can fall on the other side of a change to summer time.
  return shownMs - offsetAt(shownMs - offsetAt(shownMs));
}

/** The date so many days later, or earlier if negative. */
export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The minutes from midnight to an `hh:mm`. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The `hh:mm` so many minutes after midnight. */
export function timeOf(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
