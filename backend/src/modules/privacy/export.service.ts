import { Readable } from 'node:stream';
import { kindsUnder, ROW_KINDS, shiftDay, type DayRange, type KindUnder } from '@aile-panosu/core';
import pLimit from 'p-limit';
import type { RequestContext } from '../../context';
import { instantNow } from '../../utils/clock';
import { createQueues } from '../../utils/queues';
import { requireProfile } from '../accounts/profile.service';
import { withFamily } from '../changes/changes.service';
import { findOutermostDay } from '../days/days.repository';
import { listShownInstances } from '../instances/instances.service';
import type { FamilyChange } from '../rows/familyChange';
import { toWire } from '../rows/toWire';
import { listRowIds, listRowsById } from './export.repository';

const DAYS_PER_PIECE = 28;
const ROWS_PER_PIECE = { withText: 10, plain: 200 };

type ChildDays = DayRange & { childId: string };

/** However many exports run, other calls wait behind at most two of their pieces. */
const inTurn = pLimit(2);
/** One family takes only one of the two, even while its lock is held. */
const enqueue = createQueues();

const readPiece: typeof withFamily = (context, read) =>
  enqueue(context.caller.familyId ?? '', () => inTurn(() => withFamily(context, read)));

async function cutHistory(change: FamilyChange): Promise<ChildDays[]> {
  const pieces: ChildDays[] = [];
  for (const childId of await listRowIds(change, 'children')) {
    let from = await findOutermostDay(change.db, childId, 'min');
    const last = (await findOutermostDay(change.db, childId, 'max')) ?? '';
    for (; from && from <= last; from = shiftDay(from, DAYS_PER_PIECE)) {
      pieces.push({ childId, from, to: shiftDay(from, DAYS_PER_PIECE - 1) });
    }
  }
  return pieces;
}

async function* readHistory(context: RequestContext): AsyncIterable<object[]> {
  for (const days of await readPiece(context, cutHistory)) {
    yield readPiece(context, (change) => listShownInstances(change, days));
  }
}

async function* readRows(
  context: RequestContext,
  kind: KindUnder<'families'>,
): AsyncIterable<object[]> {
  const size = ROWS_PER_PIECE[ROW_KINDS[kind].hasText ? 'withText' : 'plain'];
  const ids = await readPiece(context, (change) => listRowIds(change, kind));
  for (let start = 0; start < ids.length; start += size) {
    const piece = ids.slice(start, start + size);
    const records = await readPiece(context, (change) => listRowsById(change, kind, piece));
    yield records.map((record) => toWire(kind, record));
  }
}

/** In pieces, each read when the last is sent, so that no export holds up others or fills the memory. */
async function* writeReply(context: RequestContext, data: object): AsyncIterable<string> {
  const ending = '}}';
  yield JSON.stringify({ ok: true, data }).slice(0, -ending.length);
  for (const kind of kindsUnder('families')) {
    yield `,"${kind}":[`;
    let separator = '';
    for await (const rows of kind === 'instances'
      ? readHistory(context)
      : readRows(context, kind)) {
      if (rows.length === 0) continue;
      yield separator + JSON.stringify(rows).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield ending;
}

/** The caller's account and all of their family's history, without a secret of any kind. */
export async function exportOwnData(context: RequestContext): Promise<object> {
  const { backend, caller } = context;
  const { account, parent } = await requireProfile(backend.database.db, caller.userId);
  const { email, createdAt, notesConsentAt, notesConsentVersion } = account;
  const own = {
    exportedAt: instantNow(),
    account: {
      ...toWire('parents', parent),
      email,
      createdAt,
      notesConsentAt,
      notesConsentVersion,
    },
  };
  if (caller.familyId === null) return { ...own, family: null };
  const { inviteCode, ...family } = await readPiece(context, (change) =>
    toWire('families', change.family),
  );
  return Readable.from(writeReply(context, { ...own, family }));
}
