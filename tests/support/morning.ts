/** A time zone in which it is now between ten and eleven, so that a farm there is picking whenever it is run. */
export function midMorningZone(): string {
  const hoursBehind = ((new Date().getUTCHours() + 25) % 24) - 11;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${String(hoursBehind)}`;
}
