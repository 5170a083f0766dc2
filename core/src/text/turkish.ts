const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[.,;:!?()/_"“”\-–—]/g;
/** Zero-width spaces and direction marks, which chat apps put around copied text. */
const INVISIBLES = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text as it is stored: composed, with nothing invisible and no space at the ends. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLES, '').normalize('NFC').trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Lower case in which I, İ, ı and i are one letter, whichever keyboard typed them. */
export function foldCase(text: string): string {
  return text.replace(/[Iİıi]\u0307?/g, 'i').toLowerCase();
}

export function normalizeEmail(text: string): string {
  return foldCase(normalizeText(text));
}

/** A key under which "Kâğıt", "KAGIT" and " kagit " are equal. */
export function searchKeyOf(text: string): string {
  return foldCase(normalizeLine(text.replace(PUNCTUATION, ' ')))
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/['‘’]/g, '');
}

/** A stem's last consonant softens before a suffix: yatak, yatağını. Search keys write ğ as g. */
const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };
/** Short stems and double consonants mostly stay hard: topu, kartı. */
const SOFTENING_STEM = /..[aeiou][kpt]$/;

type KeyTest = (key: string) => boolean;

function searchForWord(word: string): KeyTest {
  const softened = SOFTENING_STEM.test(word) ? word.slice(0, -1) + SOFTENED[word.slice(-1)] : word;
  // People search for "okuma" or "okumak", and a task's title ends in the bare verb, "oku".
  const verb = word.replace(/m[ae]k?$/, '');
  return (key) =>
    [word, softened].some((start) => ` ${key}`.includes(` ${start}`)) || key.endsWith(` ${verb}`);
}

/** A test for search keys: every word of the query starts a word of the key, in any order. */
export function searchFor(query: string): KeyTest {
  const tests = searchKeyOf(query).split(' ').map(searchForWord);
  return (key) => tests.every((occursIn) => occursIn(key));
}

export function matchesSearch(text: string, query: string): boolean {
  return searchFor(query)(searchKeyOf(text));
}

export function initialOf(name: string): string {
  const [first = ''] = normalizeText(name);
  return first.toLocaleUpperCase('tr');
}

export function compareTurkish(a: string, b: string): number {
  return a.localeCompare(b, 'tr');
}
