import { ROW_KINDS, type RowKind, type RowTypes } from '@aile-panosu/core';
import type { ExtendedRecords, Records, SyncColumns } from '../../database/tables';

type WireForms<Kinds extends RowKind> = {
  [Kind in Kinds]: (record: Records[Kind]) => RowTypes[Kind];
};

const idsOf = (...ids: (string | null)[]): string[] => ids.filter((id) => id !== null);

const WIRE_FORMS: WireForms<keyof ExtendedRecords> = {
  families: ({ id, name, inviteCode, timeZone, createdBy, createdAt, newcomerId }) => ({
    id,
    name,
    inviteCode,
    timeZone,
    createdBy,
    createdAt,
    newcomerId: newcomerId ?? undefined,
  }),
  parents: ({ id, seq, ...parent }) => ({ userId: id, ...parent, revision: seq }),
  children: (child) => ({
    id: child.id,
    familyId: child.familyId,
    name: child.name,
    birthDate: child.birthDate,
    color: child.color,
    icon: child.icon,
    note: child.note,
    noteAuthorIds: idsOf(child.noteAuthorId, child.noteCoAuthorId),
    pointsBalance: child.pointsBalance,
    pointsSpent: child.pointsSpent,
    pointsReturned: child.pointsReturned,
    doneCount: child.doneCount,
    createdAt: child.createdAt,
    deletedAt: child.deletedAt,
  }),
  // Field by field, since a rest pattern is slow over years of rows.
  instances: (row) => ({
    id: row.id,
    taskId: row.taskId,
    childId: row.childId,
    date: row.date,
    status: row.status,
    points: row.points,
    area: row.area,
    excused: row.excused,
    skipped: row.skipped,
    once: row.once,
    extra: row.extra,
    pointsAwarded: row.pointsAwarded,
    doneBy: row.doneBy,
    doneAt: row.doneAt,
    markedAt: row.markedAt,
    claimedAt: row.claimedAt,
    returnedAt: row.returnedAt,
    taps: row.taps,
  }),
  redemptions: ({ familyId, seq, settledWith, ...request }) => request,
  notes: ({ familyId, seq, authorId, coAuthorId, ...note }) => ({
    ...note,
    authorIds: idsOf(authorId, coAuthorId),
  }),
  goalSteps: ({ familyId, seq, childId, ...step }) => step,
};

/** A record without the columns that only the server needs. */
export function toWire<Kind extends RowKind>(kind: Kind, record: Records[Kind]): RowTypes[Kind] {
  const form = (WIRE_FORMS as Partial<WireForms<RowKind>>)[kind];
  if (form) return form(record);
  const { familyId, seq, ...row } = record as SyncColumns;
  return (ROW_KINDS[kind].owner === 'families' ? { ...row, familyId } : row) as RowTypes[Kind];
}
