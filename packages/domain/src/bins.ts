export const MAX_BIN_NUMBER_LENGTH = 40;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const AUTOMATIC_NUMBER = /^([A-Z]{1,2})(\d{1,3})$/;

/** Whether a number looks like one that a phone has made up, and not like a scanned one. */
export function isAutomaticBinNumber(binNumber: string): boolean {
  return AUTOMATIC_NUMBER.test(binNumber);
}

/** The letter of an instruction's nth check-out, counted from zero: A to Z, then AA. */
export function binLetter(index: number): string {
  const last = LETTERS.charAt(index % LETTERS.length);
  return index < LETTERS.length ? last : binLetter(Math.floor(index / LETTERS.length) - 1) + last;
}

/** The next automatic bin number of a check-out: `A8` after `A7`. */
export function nextBinNumber(letter: string, takenNumbers: Iterable<string>): string {
  let highest = 0;
  for (const taken of takenNumbers) {
    const [, takenLetter, count] = AUTOMATIC_NUMBER.exec(taken) ?? [];
    if (takenLetter === letter) highest = Math.max(highest, Number(count));
  }
  return letter + String(highest + 1);
}

/** Whether the bin has reached its capacity. It still takes bags until it is changed. */
export function isAtCapacity(filledGrams: number, capacityGrams: number): boolean {
  return filledGrams >= capacityGrams;
}
