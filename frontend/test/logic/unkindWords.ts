import { normalizeLine } from '@aile-panosu/core';

// Turkish adds suffixes, so each entry also stands for every word that starts with it.
const UNKIND_WORDS = {
  verdicts: `başarısız, başarama, başaramı, yetersiz, zayıf, kötü, eksik, düşük, geride,
    performans, karne`,
  labels: `tembel, yaramaz, sorumsuz, beceriksiz, dağınık, pasaklı, inatçı, şımarık, yalan, hile,
    uslu, akıllı, zeki, mükemmel, kusursuz`,
  blame: `ceza, suç, ayıp, utan, yazık, ihmal, kaçır, unuttun, aksat, gecik, yapmadı, yapamadı,
    yapılmadı`,
  loss: `kayıp, kayb, redd, bozul, kırıl, sıfırlan, yetmiyor, süresi doldu, son şans, hak etmedi`,
  comparisonAndGuilt: `kardeşin gibi, kardeşinden, sonuncu, şampiyon, sıralama, üzülür`,
  // Not every family has these, so the app says "ailen" and "diğer ebeveyn".
  assumptions: `annen, baban, eşiniz`,
  // Also the word for sending a child to the corner.
  timeOut: `mola`,
};

/** These only start like an unkind word: Algeria, chickenpox, complete, to sort, smartphone. */
const INNOCENT_WORDS = ['cezayir', 'suçiçe', 'eksiksiz', 'sıralamak', 'akıllı telefon'];

/** A last k or p softens before a suffix: eksik, eksiği; ayıp, ayıbı. */
const withSoftEnding = (word) => word.replace(/k$/, '[kğ]').replace(/p$/, '[pb]');

const stems = Object.values(UNKIND_WORDS)
  .flatMap((words) => words.split(/,\s+/))
  .map(withSoftEnding);

// `\b` and the `i` flag know no Turkish letters, so a check built on them could not fail.
const UNKIND = new RegExp(
  `(?<!\\p{L})(?!${INNOCENT_WORDS.join('|')})(?:${stems.join('|')})\\p{L}*`,
  'gu',
);

export function unkindWordsIn(text) {
  return normalizeLine(text).toLocaleLowerCase('tr').match(UNKIND) ?? [];
}
