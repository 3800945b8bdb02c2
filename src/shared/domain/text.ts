import { MAX_LENGTH } from './limits';
import { type Reading, refuse } from './reading';

// One fixed locale, so that every phone writes its CSV rows in the same order.
const collator = new Intl.Collator('en', { numeric: true });

export function sortByName<T extends { name: string }>(
  items: readonly T[],
): T[] {
  return [...items].sort(
    (a, b) => collator.compare(a.name, b.name) || (a.name < b.name ? -1 : 1),
  );
}

/** Equal for names that differ only in case or in outer spaces. */
export function nameKey(name: string): string {
  return name.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** Also drops accents, and turns m³ into m3. */
export function searchKey(text: string): string {
  return nameKey(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Counts as SQLite does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function readWithin(typed: string, most: number): Reading<string> {
  // Pasted text can hold NUL, at which the phone's SQLite binding stops reading.
  const value = typed.replaceAll('\0', '');
  return countCharacters(value) > most
    ? refuse(`Use at most ${most} characters`)
    : { value };
}

export function readText(
  typed: string,
  noun: string,
  most: number,
): Reading<string> {
  const reading = readWithin(typed.trim(), most);
  return reading.value === '' ? refuse(`Enter ${noun}`) : reading;
}

export function readDescription(typed: string): Reading<string> {
  return readText(typed, 'a description', MAX_LENGTH.description);
}

export function readNote(typed: string): Reading<string> {
  return readWithin(typed.trim() === '' ? '' : typed, MAX_LENGTH.note);
}

export function readCurrency(typed: string): Reading<string> {
  return /[\d+−-]/.test(typed)
    ? refuse('Use a symbol or letters, such as $ or AUD')
    : readText(typed, 'a currency symbol', MAX_LENGTH.currency);
}
