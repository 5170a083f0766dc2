import type { OrUnknown, Slot, Task, WantedTask } from '@aile-panosu/core';
import { typedWordsOf, type WordForms } from './wordForms';

/** Every row of the library asks about the same few titles. */
const knownWords = new Map<string, WordForms[]>();

function wordsIn(title: string): WordForms[] {
  const words = knownWords.get(title) ?? typedWordsOf(title);
  knownWords.set(title, words);
  return words;
}

const shareStem = (one: WordForms, other: WordForms): boolean =>
  [one.key, ...one.stems].some((form) => form === other.key || other.stems.includes(form));

/** A single word, such as "Oku", is part of too many titles. */
const isPartOf = (part: WordForms[], whole: WordForms[]): boolean =>
  part.length > 1 && part.every((word) => whole.some((other) => shareStem(word, other)));

/** Also takes "Dişlerini fırçala" in the morning for "Sabah dişlerini fırçala". */
export function withLikeTasks<Wanted extends WantedTask>(
  wanted: Wanted,
  slot: OrUnknown<Slot>,
): Wanted {
  function isLike(task: Task): boolean {
    if (task.slot !== slot) return false;
    const [own, other] = [wordsIn(wanted.titleTr), wordsIn(task.title)];
    return isPartOf(own, other) || isPartOf(other, own);
  }
  return { ...wanted, isLike };
}
