import { isRestDay, type ChildIdentity, type Day } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestDays, type TaskEntry } from '../../hooks/data';
import { Callout } from '../feedback/Callout';
import { AppText } from '../text/AppText';
import { SlotEntries } from './SlotEntries';
import { SlotGroups } from './SlotGroups';

interface Props {
  child: ChildIdentity;
  day: Day;
  entries: readonly TaskEntry[];
  emptyText: string;
  folds?: boolean;
  hasHeadings?: boolean;
}

/** One child's tasks of one day, ready to tick. */
export function DayEntries({
  child,
  day,
  entries,
  emptyText,
  folds = false,
  hasHeadings = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isResting = isRestDay(day, useRestDays(child.id));
  return (
    <>
      {isResting && <Callout icon="leaf" text={t('entry.restDay')} />}
      {entries.length === 0 && <AppText tone="muted">{emptyText}</AppText>}
      <SlotGroups
        key={`${child.id} ${day}`}
        items={entries}
        slotOf={({ task }) => task.slot}
        renderGroup={(slot, inSlot) => (
          <SlotEntries
            child={child}
            day={day}
            slot={slot}
            entries={inSlot}
            folds={folds}
            hasHeading={hasHeadings}
          />
        )}
      />
    </>
  );
}
