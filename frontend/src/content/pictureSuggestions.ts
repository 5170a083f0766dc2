import { searchKeyOf } from '@aile-panosu/core';
import pictureWords from './pictureWords.json';
import { typedWordsOf, type WordForms } from './wordForms';

interface PictureWord {
  emoji: string;
  key: string;
  /** The list starts with what says most about a title, and ends with times and bare verbs. */
  rank: number;
}

/** A shorter word starts too many others: "top" and "toprak". */
const SHORTEST_START = 4;

let vocabulary: PictureWord[] | undefined;

function readVocabulary(): PictureWord[] {
  const entries = Object.entries(pictureWords).flatMap(([emoji, words], rank) =>
    words.split(' ').map((word) => ({ emoji, key: searchKeyOf(word), rank })),
  );
  // The longest comes first, so that "masalı" is a tale and no table.
  return entries.sort((a, b) => b.key.length - a.key.length);
}

function lookUp({ key: typed, stems }: WordForms): PictureWord | undefined {
  vocabulary ??= readVocabulary();
  return vocabulary.find(
    ({ key }) =>
      [typed, ...stems].includes(key) || (key.length >= SHORTEST_START && typed.startsWith(key)),
  );
}

/** The picture of what a task's or a reward's title names, where it names something known. */
export function suggestPicture(title: string): string | undefined {
  const named = typedWordsOf(title).flatMap((word) => lookUp(word) ?? []);
  return named.sort((a, b) => a.rank - b.rank)[0]?.emoji;
}
