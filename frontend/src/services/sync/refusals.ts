import type { QueuedMark } from '@aile-panosu/core';
import type { RequestErrorCode } from '../../api/requestError';
import { translate } from '../../locales/i18n';
import { showToast } from '../../store/toastStore';
import { forgetUnpaidTick, noteUnpaidTick } from '../../store/unpaidTickStore';
import { readFamilyView } from '../../store/viewStore';

function subjectOf(mark: QueuedMark): { childId?: string; title?: string } {
  const { tasksById, redemptions } = readFamilyView();
  if ('instance' in mark) return tasksById.get(mark.instance.taskId) ?? {};
  if ('bonus' in mark) return { childId: mark.bonus.childId, title: translate('bonus.name') };
  return redemptions.find(({ id }) => id === mark.requestId) ?? {};
}

export function refusalMessageOf(mark: QueuedMark, code: RequestErrorCode): string {
  return translate('bonus' in mark && code === 'points_spent' ? 'bonus.spent' : `failure.${code}`);
}

/** The tap may be days old, so the message says whom and what it was about. */
export function reportRefusal(mark: QueuedMark, code: RequestErrorCode): void {
  if (code === 'not_scheduled' && 'instance' in mark) {
    const isEarned = mark.status === 'done' || mark.status === 'claimed';
    if (isEarned) return noteUnpaidTick(mark.instance);
    // The task is gone from that day, which is all that the other marks ask for.
    if (mark.status !== 'skipped') forgetUnpaidTick(mark.instance.id);
    return;
  }
  const { childId, title } = subjectOf(mark);
  const name = readFamilyView().roster.find(({ id }) => id === childId)?.name;
  const cause = refusalMessageOf(mark, code);
  showToast(name && title ? translate('failure.about', { name, title, cause }) : cause);
}
