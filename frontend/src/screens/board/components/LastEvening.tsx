import { shiftDay } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { Column, Row } from '../../../components/layout/Stack';
import { TextRow } from '../../../components/layout/TextRow';
import { EntryRow } from '../../../components/tasks/EntryRow';
import { SetAsideButton } from '../../../components/tasks/SetAsideButton';
import { TickAllButton } from '../../../components/tasks/TickAllButton';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useLastEveningEntries, useRoster, useToday } from '../../../hooks/data';

/** After midnight, the bedtime that a parent wants to tick is still yesterday's. */
export function LastEvening({ childId }: { childId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const entries = useLastEveningEntries(childId ?? undefined);
  const children = useRoster();
  const yesterday = shiftDay(useToday(), -1);
  if (entries.length === 0) return null;

  return (
    <Panel role="group" aria-label={t('board.lastEvening')}>
      <Row gap="sm">
        <Icon name="moon" tone="accent" />
        <AppText variant="heading" level={2}>
          {t('board.lastEvening')}
        </AppText>
      </Row>
      {children.map(({ id, name, birthDate }) => {
        const own = entries.filter(({ instance }) => instance.childId === id);
        if (own.length === 0) return null;
        return (
          <Column key={id} gap="none">
            <TextRow
              trailing={
                own.length > 1 && (
                  <TickAllButton label={t('entry.tickAll')} about={name} entries={own} />
                )
              }
            >
              <AppText variant="label" tone="accent">
                {name}
              </AppText>
            </TextRow>
            {own.map((entry) => (
              <EntryRow key={entry.instance.id} entry={entry} birthDate={birthDate} />
            ))}
            <SetAsideButton name={name} entries={own} day={yesterday} />
          </Column>
        );
      })}
    </Panel>
  );
}
