const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Zero-width spaces and direction marks, which chat apps put around copied text. */
const INVISIBLES = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text as it is stored: composed, with nothing invisible and no space at the ends. */
export function tidyText(text: string): string {
  return text.replace(INVISIBLES, '').normalize('NFC').trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

/** Lower case in which I, İ, ı and i are one letter, whichever keyboard typed them. */
export function foldCase(text: string): string {
  return text.replace(/[Iİıi]\u0307?/g, 'i').toLowerCase();
}

export function normalizeEmail(text: string): string {
  return foldCase(tidyText(text));
}

/** A key under which "Kâğıt", "KAGIT" and " kagit " are equal. */
export function searchKeyOf(text: string): string {
  return foldCase(tidyLine(text))
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/['‘’]/g, '');
}

/** True where every word of the query occurs in the text, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const key = searchKeyOf(text);
  return searchKeyOf(query)
    .split(' ')
    .every((word) => key.includes(word));
}

export function initialOf(name: string): string {
  const [first = ''] = tidyText(name);
  return first.toLocaleUpperCase('tr');
}

export function compareTurkish(a: string, b: string): number {
  return a.localeCompare(b, 'tr');
}
