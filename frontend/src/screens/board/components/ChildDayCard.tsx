import type { ChildIdentity, Slot } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { DayEntries } from '../../../components/tasks/DayEntries';
import { SetAsideButton } from '../../../components/tasks/SetAsideButton';
import { TickSlotButton } from '../../../components/tasks/SlotEntries';
import { useTasks, useToday, useTodayEntries } from '../../../hooks/data';
import { space } from '../../../theme';
import { BonusButton } from './BonusButton';
import { GridCard } from './CardGrid';
import { ChildBand } from './ChildBand';
import { PlanButtons } from './PlanButtons';
import { TodayBonuses } from './TodayBonuses';

interface Props {
  child: ChildIdentity;
  /** Null shows the whole day, and the ways to plan it. */
  slot: Slot | null;
  folds: boolean;
  arrangement: number;
}

export const ChildDayCard = memo(function ChildDayCard({
  child,
  slot,
  folds,
  arrangement,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useTodayEntries(child.id);
  const hasTasks = useTasks(child.id).length > 0;
  const isWholeDay = slot === null;
  const shown = entries.filter(({ task }) => isWholeDay || task.slot === slot);
  const freeText = t(entries.length > 0 ? 'board.freeSlot' : 'board.freeDay');

  return (
    <GridCard aria-label={child.name}>
      <ChildBand child={child} />
      <Column key={arrangement} gap="xs" style={(isWholeDay || shown.length === 0) && styles.inset}>
        <DayEntries
          child={child}
          day={today}
          entries={shown}
          emptyText={hasTasks ? freeText : t('board.noTasks')}
          folds={folds}
          hasHeadings={isWholeDay}
        />
        {isWholeDay && <TodayBonuses childId={child.id} />}
      </Column>
      <Row gap="none" wrap style={styles.actions}>
        <BonusButton child={child} listsToday={!isWholeDay} />
        {entries.length > 0 && <SetAsideButton name={child.name} entries={entries} day={today} />}
        <View style={styles.last}>
          {slot && (
            <TickSlotButton key={slot} child={child} day={today} slot={slot} entries={shown} />
          )}
        </View>
      </Row>
      {(isWholeDay || !hasTasks) && (
        <View style={styles.plan}>
          <PlanButtons child={child} hasTasks={hasTasks} />
        </View>
      )}
    </GridCard>
  );
});

const styles = StyleSheet.create({
  inset: { paddingTop: space.sm },
  actions: { marginHorizontal: -space.sm },
  last: { marginLeft: 'auto' },
  plan: { paddingBottom: space.sm },
});
