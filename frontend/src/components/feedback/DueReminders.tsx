import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../hooks/data/useView';
import { useUpdateHold } from '../../hooks/useUpdateHold';
import { isForViewer } from '../../services/reminders/relevance';
import { removeDueReminders, useDueReminderStore } from '../../store/dueReminderStore';
import { AppText } from '../text/AppText';
import { Notice } from './NoticeLayer';

const SHOWN_AT_ONCE = 3;

/** `childId` is whoever looks at child mode. What it does not show waits for the parent. */
export function DueReminders({ childId = null }: { childId?: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const due = useDueReminderStore((state) => state.due);
  const shown = useView(({ tasks }) =>
    due.filter(({ id }) => isForViewer(id, childId, tasks)).slice(0, SHOWN_AT_ONCE),
  );
  useUpdateHold(due.length > 0);
  if (shown.length === 0) return null;
  return (
    <Notice
      icon="notifications"
      text={shown.map(({ text }) => text).join('\n')}
      onDismiss={() => removeDueReminders((reminder) => shown.includes(reminder))}
    >
      <AppText variant="label" tone="accent" centered>
        {t('common.ok')}
      </AppText>
    </Notice>
  );
}
