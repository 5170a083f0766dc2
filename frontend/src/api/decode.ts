import {
  ALL_KINDS,
  API_VERSION,
  AREAS,
  BADGE_KEYS,
  ERROR_STATUS,
  GOAL_PERIODS,
  INSTANCE_STATUSES,
  NOTE_TYPES,
  PARENT_ROLES,
  REDEMPTION_STATUSES,
  rowIdOf,
  SLOTS,
  UNKNOWN,
  type AnyRow,
  type ApiResponse,
  type Area,
  type ChangeSet,
  type ErrorCode,
  type LiveMessage,
  type OrUnknown,
  type PointsLine,
  type PointsPage,
  type Redemption,
  type RowKind,
  type RowTypes,
  type WithUnknownValues,
} from '@aile-panosu/core';
import { RequestError } from './requestError';

// The server may be newer than the app. This file turns what it sends into what screens can show.

const KNOWN = {
  area: AREAS,
  slot: SLOTS,
  badge: BADGE_KEYS,
  noteType: NOTE_TYPES,
  goalPeriod: GOAL_PERIODS,
  parentRole: PARENT_ROLES,
  instanceStatus: INSTANCE_STATUSES,
  redemptionStatus: REDEMPTION_STATUSES,
};

/** Differs between two apps where one of them reads something that the other leaves out. */
export const DECODER_FINGERPRINT = [API_VERSION, ALL_KINDS, ...Object.values(KNOWN)].join(';');

/** Their statuses say nothing about the call itself, whatever code comes with them. */
const GENERAL_ERRORS: ErrorCode[] = ['unauthorized', 'app_outdated'];

/** False for a proxy's error page or a hotel's sign-in page, which must not roll a mark back. */
export function isApiResponse<Data>(body: ApiResponse<Data> | null): body is ApiResponse<Data> {
  return body?.ok === true || (body?.ok === false && typeof body.error?.code === 'string');
}

export function decodeResponse<Data>(
  status: number,
  body: ApiResponse<Data> | null,
  waitSeconds?: number,
): Data {
  if (status === ERROR_STATUS.rate_limited)
    throw new RequestError('rate_limited', undefined, waitSeconds);
  if (!isApiResponse(body)) throw new RequestError('server_fault');
  if (body.ok) return body.data;
  const { code, fields } = body.error;
  if (Object.keys(ERROR_STATUS).includes(code)) throw new RequestError(code, fields);
  if (status >= 500) throw new RequestError('server_fault');
  const general = GENERAL_ERRORS.find((known) => ERROR_STATUS[known] === status);
  throw new RequestError(general ?? UNKNOWN, fields);
}

const isIn = (known: readonly unknown[], value: unknown): boolean => known.includes(value);

function orUnknown<Row extends WithUnknownValues>(
  row: Row,
  field: keyof Row,
  known: readonly string[],
): Row {
  if (isIn(known, row[field])) return row;
  // A stored row is decoded a second time, and keeps what the server first sent.
  return { ...row, [field]: UNKNOWN, unknownValues: { [field]: row[field], ...row.unknownValues } };
}

/** An edit of a row, with the server's own value in each field that is still `UNKNOWN`. */
export function restoreUnknownValues<Draft extends object>(
  draft: Draft,
  row?: WithUnknownValues,
): Draft {
  const untouched = Object.entries(row?.unknownValues ?? {}).filter(
    ([field]) => Reflect.get(draft, field) === UNKNOWN,
  );
  return { ...draft, ...Object.fromEntries(untouched) };
}

const knownArea = (area: OrUnknown<Area>): OrUnknown<Area> =>
  isIn(KNOWN.area, area) ? area : UNKNOWN;

// What an older server, or an older app's stored cache, leaves out.
const TASK_DEFAULTS = { onceFrom: null, onceDone: false, pausedUntil: null };
const INSTANCE_DEFAULTS = { skipped: false, once: false, extra: false, taps: null };

function requestDefaults({ status, decidedAt }: Redemption): Partial<Redemption> {
  const isDeclined = status === 'declined';
  return {
    title: '',
    icon: '',
    givenAt: isDeclined ? null : decidedAt,
    returnedAs: isDeclined ? status : null,
    returnedAt: isDeclined ? decidedAt : null,
  };
}

/** Null leaves the row out. Fields that the app does not know pass through. */
const ROW_DECODERS: { [Kind in RowKind]?: (row: RowTypes[Kind]) => RowTypes[Kind] | null } = {
  parents: (row) => (isIn(KNOWN.parentRole, row.role) ? row : { ...row, role: 'partner' }),
  children: (row) => ({ ...row, noteAuthorIds: row.noteAuthorIds ?? [] }),
  tasks: (row) =>
    orUnknown(orUnknown({ ...TASK_DEFAULTS, ...row }, 'slot', KNOWN.slot), 'area', KNOWN.area),
  instances: (row) => {
    const nearestStatus = row.doneAt === null ? 'pending' : 'done';
    const status = isIn(KNOWN.instanceStatus, row.status) ? row.status : nearestStatus;
    return { ...INSTANCE_DEFAULTS, ...row, status, area: knownArea(row.area) };
  },
  rewards: (row) => ({ ...row, childIds: row.childIds ?? null }),
  redemptions: (row) =>
    isIn(KNOWN.redemptionStatus, row.status) ? { ...requestDefaults(row), ...row } : null,
  badges: (row) => (isIn(KNOWN.badge, row.badgeKey) ? row : null),
  notes: (row) => orUnknown({ ...row, authorIds: row.authorIds ?? [] }, 'type', KNOWN.noteType),
  goals: (row) => orUnknown(row, 'period', KNOWN.goalPeriod),
};

export function decodeRows<Kind extends RowKind>(
  kind: Kind,
  rows: RowTypes[Kind][] = [],
): RowTypes[Kind][] {
  const decodeRow = ROW_DECODERS[kind];
  return decodeRow ? rows.map(decodeRow).filter((row) => row !== null) : rows;
}

export function decodePointsPage({ lines, next }: PointsPage): PointsPage {
  const decodeLine = (line: PointsLine): PointsLine =>
    line.kind === 'task' ? { ...line, area: knownArea(line.area) } : line;
  return { lines: lines.map(decodeLine), next };
}

/** Leaves out the kinds of row that the app does not know. */
export function decodeChangeSet(changes: ChangeSet): ChangeSet {
  const removed = changes.removed.filter(({ kind }) => isIn(ALL_KINDS, kind));
  const lists = ALL_KINDS.map((kind) => {
    const sent: AnyRow[] = changes.rows[kind] ?? [];
    const kept = decodeRows(kind, sent);
    // The cache may hold an earlier form of a row that is now left out.
    const keptIds = new Set(kept.map(rowIdOf));
    for (const id of sent.map(rowIdOf)) if (!keptIds.has(id)) removed.push({ kind, id });
    return [kind, kept] as const;
  });
  return { ...changes, rows: Object.fromEntries(lists), removed };
}

/** Null for a type of message that the app does not know. */
export function decodeLiveMessage(text: string): LiveMessage | null {
  const message = JSON.parse(text) as LiveMessage;
  if (message.type === 'changes') return { ...message, data: decodeChangeSet(message.data) };
  return message.type === 'ready' ? message : null;
}
