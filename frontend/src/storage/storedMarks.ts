import { markedIdOf, type QueuedMark } from '@aile-panosu/core';
import { decode } from './format';
import { eraseRecords, keysUnder, textsUnder, writeRecord } from './records';

export const MARK_PREFIX = 'aile.mark.';

const prefixOf = (parentId: string): string => `${MARK_PREFIX}${parentId}.`;

/** Each mark has its own key, so that two browser tabs never write over each other's. */
export function markKeyOf(mark: QueuedMark): string {
  return `${prefixOf(mark.parentId)}${mark.at}.${markedIdOf(mark)}.${mark.status}`;
}

/** One account's marks, in the order of their taps. */
export async function readMarks(parentId: string): Promise<QueuedMark[]> {
  return (await textsUnder(prefixOf(parentId))).flatMap((text) => decode<QueuedMark>(text) ?? []);
}

export function writeMark(mark: QueuedMark): Promise<void> {
  return writeRecord(markKeyOf(mark), mark);
}

export function eraseMarks(marks: readonly QueuedMark[]): Promise<void> {
  return eraseRecords(marks.map(markKeyOf));
}

/** Leaves an account's marks without any text that was typed. */
export async function eraseReasonsOf(parentId: string): Promise<void> {
  for (const mark of await readMarks(parentId)) {
    if ('bonus' in mark) await writeMark({ ...mark, bonus: { ...mark.bonus, reason: '' } });
  }
}

export async function eraseMarksOf(parentId: string): Promise<void> {
  await eraseRecords(await keysUnder(prefixOf(parentId)));
}
