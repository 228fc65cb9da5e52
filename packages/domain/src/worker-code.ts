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

/** Without case or accents, so that `zoe` finds Zoë. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The worker with that number, or else those whose name or number has the text in it. */
export function searchWorkers<Named extends { name: string; workerNumber: string }>(
  workers: readonly Named[],
  text: string,
): Named[] {
  const [sought, code] = [plain(text).trim(), normaliseCode(text)];
  if (sought === '') return [];
  const exact = workers.filter(({ workerNumber }) => normaliseCode(workerNumber) === code);
  return exact.length > 0
    ? exact
    : workers.filter(({ name, workerNumber }) => plain(`${name} ${workerNumber}`).includes(sought));
}
