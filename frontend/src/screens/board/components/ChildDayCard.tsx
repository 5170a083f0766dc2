import { isAllDone, tallyOf, type ChildIdentity, type Slot } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { BalanceButton } from '../../../components/buttons/BalanceButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { Panel } from '../../../components/cards/Panel';
import { Column, Row } from '../../../components/layout/Stack';
import { TextRow } from '../../../components/layout/TextRow';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { DayEntries } from '../../../components/tasks/DayEntries';
import { SetAsideButton } from '../../../components/tasks/SetAsideButton';
import { AppText } from '../../../components/text/AppText';
import { ChildName } from '../../../components/text/ChildName';
import { Icon } from '../../../components/text/Icon';
import { useTasks, useToday, useTodayEntries } from '../../../hooks/data';
import { radii, sizes, space, tintOf } from '../../../theme';
import { BonusButton } from './BonusButton';
import { TodayBonuses } from './TodayBonuses';

interface Props {
  child: ChildIdentity;
  /** Null shows the whole day. */
  slot: Slot | null;
}

export const ChildDayCard = memo(function ChildDayCard({ child, slot }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const entries = useTodayEntries(child.id);
  const hasTasks = useTasks(child.id).length > 0;
  const tally = tallyOf(entries.map(({ instance }) => instance));
  const forChild = { childId: child.id };
  const freeText = t(entries.length > 0 ? 'board.freeSlot' : 'board.freeDay');
  const link = { size: 'compact', about: child.name, grow: true } as const;

  return (
    <Panel role="group" aria-label={child.name} style={styles.card}>
      <Column gap="sm" style={[styles.band, { backgroundColor: tintOf(child.color, 0.2) }]}>
        <TextRow
          gap="sm"
          pictures={sizes.field + space.xl}
          trailing={<BalanceButton child={child} />}
        >
          <AppPressable
            aria-label={t('board.profileOf', { name: child.name })}
            onPress={() => navigation.navigate('ChildProfile', forChild)}
            style={styles.who}
          >
            <ChildIcon child={child} size={sizes.field} />
            <ChildName name={child.name} />
            <Icon name="chevron-forward" size={18} tone="muted" />
          </AppPressable>
        </TextRow>
        {tally.scheduled > 0 && (
          <Row gap="sm">
            <Column grow>
              <LinearProgress
                value={tally.done}
                total={tally.scheduled}
                color={child.color}
                track="card"
                height={12}
                label={t('board.progress', { ...tally })}
              />
            </Column>
            {isAllDone(tally) && <Icon name="checkmark-circle" size={18} tone="growth" />}
            <AppText variant="strong">{`${tally.done}/${tally.scheduled}`}</AppText>
          </Row>
        )}
      </Column>
      <DayEntries
        child={child}
        day={today}
        entries={entries.filter(({ task }) => slot === null || task.slot === slot)}
        emptyText={hasTasks ? freeText : t('board.noTasks')}
      />
      <TodayBonuses childId={child.id} />
      <Row gap="sm" wrap>
        <BonusButton child={child} />
        {entries.length > 0 && (
          <SetAsideButton name={child.name} entries={entries} day={today} grow />
        )}
        <PillButton
          {...link}
          variant="soft"
          icon="add"
          label={t('board.addTask')}
          onPress={() => navigation.navigate('TaskEditor', forChild)}
        />
        {hasTasks ? (
          <PillButton
            {...link}
            variant="plain"
            label={t('board.allTasks')}
            onPress={() => navigation.navigate('TaskList', forChild)}
          />
        ) : (
          <PillButton
            {...link}
            label={t('board.packages')}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Library',
                params: { ...forChild, tab: 'packages' },
              })
            }
          />
        )}
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: sizes.column },
  band: {
    margin: -space.lg,
    marginBottom: 0,
    padding: space.lg,
    paddingBottom: space.md,
    borderTopLeftRadius: radii.card - sizes.line,
    borderTopRightRadius: radii.card - sizes.line,
  },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
