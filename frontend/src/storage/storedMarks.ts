import type { QueuedMark } from '@aile-panosu/core';
import { decode } from './format';
import { eraseRecords, keysUnder, textsUnder, writeRecord } from './records';

export const MARK_PREFIX = 'aile.mark.';

const prefixOf = (parentId: string): string => `${MARK_PREFIX}${parentId}.`;

/** Each mark has its own key, so that two browser tabs never write over each other's. */
export function markKeyOf({ parentId, at, instance, status }: QueuedMark): string {
  return `${prefixOf(parentId)}${at}.${instance.id}.${status}`;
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

export async function eraseMarksOf(parentId: string): Promise<void> {
  await eraseRecords(await keysUnder(prefixOf(parentId)));
}
