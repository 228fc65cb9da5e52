/** The one form in which worker numbers and tags are looked up and kept unique. */
export function normaliseCode(code: string): string {
  return code
    .trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
}

const SORT_DIGITS = 20;

function sortKey(workerNumber: string): string {
  return normaliseCode(workerNumber).replace(/\d+/g, (run) => run.padStart(SORT_DIGITS, '0'));
}

/** Sorts workers as people count: 2 before 10, and `007` beside `7`. */
export function sortByWorkerNumber<Numbered extends { workerNumber: string }>(
  workers: readonly Numbered[],
): Numbered[] {
  return workers
    .map((worker) => ({ worker, key: sortKey(worker.workerNumber) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ worker }) => worker);
}
