import { normalizeText, searchKeyOf } from '@aile-panosu/core';
import { stemmer } from '@orama/stemmers/turkish';

export interface WordForms {
  /** The word as a search key. */
  key: string;
  /** What may be left of it without its endings, as search keys. */
  stems: string[];
}

function splitIntoWords(text: string): string[] {
  // A capital I is an i on other keyboards, and `spellingsOf` tries both.
  const lower = normalizeText(text).replace(/[Iİ]/g, 'i').toLowerCase();
  const plain = lower.replace(/['‘’]/g, '').replaceAll('â', 'a');
  return plain.match(/[0-9a-zçğıîöşüû]+/g) ?? [];
}

/** The stemmer goes by vowel harmony, which a keyboard without Turkish letters hides. */
function spellingsOf(word: string): string[] {
  const soft = word.replace(/(?!^)g/g, 'ğ');
  const back = soft.replaceAll('i', 'ı');
  const front = soft.replaceAll('o', 'ö').replaceAll('u', 'ü');
  return [...new Set([word, back, front])];
}

function formsOf(word: string, spellings: string[]): WordForms {
  const key = searchKeyOf(word);
  const stems = spellings
    .map((spelling) => searchKeyOf(stemmer(spelling)))
    // It cuts short words too far: "oda" to "o", and "öğün" to "ök".
    .filter((stem) => stem.length > 2 || (stem.length === 2 && key.startsWith(stem)));
  return { key, stems };
}

/** Of our own text, which is spelled right. */
export function wordsOf(text: string): WordForms[] {
  return splitIntoWords(text).map((word) => formsOf(word, [word]));
}

/** Of what a parent types, on any keyboard. */
export function typedWordsOf(text: string): WordForms[] {
  return splitIntoWords(text).map((word) => formsOf(word, spellingsOf(word)));
}
