import { typedWordsOf, wordsOf, type WordForms } from './wordForms';

export interface SearchEntry<Item> {
  item: Item;
  title: WordForms[];
  keywords: WordForms[];
}

const LIKENESS = { same: 1, sameStem: 0.95, shortStem: 0.7, begun: 0.8, withEnding: 0.8 };
const KEYWORD_WEIGHT = 0.8;
/** The first entry gains this much on the last, and a title that is typed whole twice as much. */
const HEAD_START = 0.1;
/** A result is listed while it scores more than this share of the best one. */
const SHARE_OF_BEST = 0.6;

/** They say little, however few titles have them. */
const LIGHT_VERBS = ['git', 'yap', 'et', 'al', 'ver'];

export function searchEntryOf<Item>(item: Item, title: string, keywords = ''): SearchEntry<Item> {
  return { item, title: wordsOf(title), keywords: wordsOf(keywords) };
}

/** From 0 to 1. A title ends in a bare verb, which may be as short as "iç". */
function likenessOf(typed: WordForms, word: WordForms, isVerb = false): number {
  if (typed.key === word.key) return LIKENESS.same;
  const forms = [word.key, ...word.stems];
  const shared = [typed.key, ...typed.stems].filter((form) => forms.includes(form));
  // Two letters that the stemmer left are often chance: "dede" is no form of "de".
  const isSure = shared.some((form) => form.length > 2 || form === typed.key);
  if (shared.length > 0) return isSure ? LIKENESS.sameStem : LIKENESS.shortStem;
  if (word.key.startsWith(typed.key)) return LIKENESS.begun;
  // The stemmer knows neither an ending that is half typed nor those of most verbs: "yıkamak".
  const shortest = isVerb && typed.key.length <= 'içmek'.length ? 2 : 3;
  const root = forms.find((form) => form.length >= shortest && typed.key.startsWith(form));
  return root ? LIKENESS.withEnding * Math.sqrt(root.length / typed.key.length) : 0;
}

function bestLikenessIn({ title, keywords }: SearchEntry<unknown>, typed: WordForms): number {
  return Math.max(
    ...title.map((word, index) => likenessOf(typed, word, index === title.length - 1)),
    ...keywords.map((word) => KEYWORD_WEIGHT * likenessOf(typed, word)),
  );
}

/** Each entry's score for one typed word. A rare word counts for more than "yap". */
function scoresFor(entries: readonly SearchEntry<unknown>[], typed: WordForms): number[] {
  const likenesses = entries.map((entry) => bestLikenessIn(entry, typed));
  const matches = likenesses.filter((likeness) => likeness > 0).length;
  const rarity = Math.log(1 + entries.length / Math.max(1, matches));
  const weight = LIGHT_VERBS.includes(typed.key) ? rarity / 2 : rarity;
  return likenesses.map((likeness) => likeness * weight);
}

/** The best match first, of entries that come most wanted first. Not every word has to match. */
export function searchIn<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const byWord = typedWordsOf(query).map((typed) => scoresFor(entries, typed));
  const scored = entries.map(({ item, title }, index) => {
    const scores = byWord.map((ofWord) => ofWord[index] ?? 0);
    const isWhole = scores.filter((score) => score > 0).length >= title.length;
    const lead = HEAD_START * (1 - index / entries.length + (isWhole ? 2 : 0));
    return { item, score: scores.reduce((sum, score) => sum + score, 0) * (1 + lead) };
  });
  const best = Math.max(...scored.map(({ score }) => score));
  return scored
    .filter(({ score }) => score > best * SHARE_OF_BEST)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}
