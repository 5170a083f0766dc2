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

/** Every word of the query starts a word of the text, in any order. For names, which take no endings. */
export function matchesSearch(text: string, query: string): boolean {
  const key = ` ${searchKeyOf(text)}`;
  return searchKeyOf(query)
    .split(' ')
    .every((word) => key.includes(` ${word}`));
}

/** For names and titles: in any case, and typed with or without the Turkish letters. */
export function isSameName(a: string, b: string): boolean {
  return searchKeyOf(a) === searchKeyOf(b);
}

export function initialOf(name: string): string {
  const [first = ''] = normalizeText(name);
  return first.toLocaleUpperCase('tr');
}

export function capitalize(text: string): string {
  const [first = '', ...rest] = normalizeLine(text);
  return initialOf(first) + rest.join('');
}

export function compareTurkish(a: string, b: string): number {
  return a.localeCompare(b, 'tr');
}
