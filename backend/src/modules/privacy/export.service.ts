import { Readable } from 'node:stream';
import { kindsUnder, shiftDay, type DayRange } from '@aile-panosu/core';
import type { RequestContext } from '../../context';
import { instantNow } from '../../utils/clock';
import { requireProfile } from '../accounts/profile.service';
import { withFamily } from '../changes/changes.service';
import { findFirstDay } from '../days/days.repository';
import { listShownInstances } from '../instances/instances.service';
import type { FamilyChange } from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';

const DAYS_PER_PIECE = 28;

type Piece = DayRange & { childId: string };

async function readAllButInstances(change: FamilyChange): Promise<object> {
  const { inviteCode, ...family } = toWire('families', change.family);
  const data: Record<string, object> = { family };
  for (const kind of kindsUnder('families').filter((name) => name !== 'instances')) {
    data[kind] = (await listRows(change, kind)).map((record) => toWire(kind, record));
  }
  return data;
}

async function cutHistory(change: FamilyChange): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const { id: childId } of await listRows(change, 'children')) {
    let from = await findFirstDay(change.db, childId);
    for (; from && from <= change.family.today; from = shiftDay(from, DAYS_PER_PIECE)) {
      pieces.push({ childId, from, to: shiftDay(from, DAYS_PER_PIECE - 1) });
    }
  }
  return pieces;
}

/** Years of instances, read at once, would hold up every other call and could exhaust the memory. */
async function* writeReply(
  context: RequestContext,
  data: object,
  history: Piece[],
): AsyncIterable<string> {
  const ending = ']}}';
  yield JSON.stringify({ ok: true, data: { ...data, instances: [] } }).slice(0, -ending.length);
  let separator = '';
  for (const piece of history) {
    const instances = await withFamily(context, (change) => listShownInstances(change, piece));
    if (instances.length === 0) continue;
    yield separator + JSON.stringify(instances).slice(1, -1);
    separator = ',';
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
  const { rows, history } = await withFamily(context, async (change) => ({
    rows: await readAllButInstances(change),
    history: await cutHistory(change),
  }));
  return Readable.from(writeReply(context, { ...own, ...rows }, history));
}
