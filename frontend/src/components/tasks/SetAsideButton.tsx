import { formatDay, isToDo, type Day, type TaskEntry } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/data';
import { markInstance } from '../../services/marks';
import { PillButton } from '../buttons/PillButton';
import { ListRow } from '../cards/ListRow';
import { Panel } from '../cards/Panel';
import { Sheet } from '../feedback/Sheet';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { TaskPicture } from './TaskPicture';

interface Props {
  name: string;
  /** One child's tasks of one day. */
  entries: readonly TaskEntry[];
  day: Day;
}

/** One button for a whole list, so that a row stays a single target for the tick. */
export function SetAsideButton({ name, entries, day }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const open = entries.filter(({ instance }) => isToDo(instance) && !instance.once);
  const label = t(day === useToday() ? 'setAside.today' : 'setAside.past');
  const close = (): void => setChoosing(false);

  function setAside({ instance }: TaskEntry): void {
    markInstance(instance, 'skipped');
    close();
  }

  return (
    <>
      <PillButton
        size="tight"
        variant="plain"
        label={label}
        about={name}
        disabled={open.length === 0}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={label} onClose={close}>
          <AppText tone="muted">
            {t('setAside.intro', { name, day: formatDay(day, 'recent') })}
          </AppText>
          <Panel gap="sm">
            {open.length === 0 && <AppText tone="muted">{t('setAside.none')}</AppText>}
            {open.map((entry) => (
              <ListRow
                key={entry.instance.id}
                leading={<TaskPicture task={entry.task} />}
                title={entry.task.title}
                detail={t(`slot.${entry.task.slot}`)}
                trailing={<Icon name="remove-circle-outline" size={26} tone="accent" />}
                onPress={() => setAside(entry)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}
