import { openStatusOf, tapsOf, type ChildIdentity } from '@aile-panosu/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column } from '../../../components/layout/Stack';
import { TextRow } from '../../../components/layout/TextRow';
import { EntryRow } from '../../../components/tasks/EntryRow';
import { TickAllButton } from '../../../components/tasks/TickAllButton';
import { AppText } from '../../../components/text/AppText';
import { ChildName } from '../../../components/text/ChildName';
import {
  useClaims,
  useLatestEntries,
  useRoster,
  useToday,
  type TaskEntry,
} from '../../../hooks/data';
import { formatRelativeDay } from '../../../locales/formatDays';
import { markInstance } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';
import { sizes, space } from '../../../theme';
import { CardGrid, GridCard } from './CardGrid';

const isClaim = ({ instance }: TaskEntry): boolean => instance.status === 'claimed';

function ClaimRow({ entry, child }: { entry: TaskEntry; child: ChildIdentity }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { instance, task } = entry;
  const when =
    instance.date === today ? t(`slot.${task.slot}`) : formatRelativeDay(instance.date, today);

  function handBack(): void {
    if (!markInstance(instance, 'returned')) return;
    // Where the other parent has set it aside, the task is not open again.
    if (tapsOf(instance).skips.length > 0) return;
    const isPast = openStatusOf(instance, today) === 'missed';
    showToast(t(isPast ? 'claims.handedBackEarlier' : 'claims.handedBack'));
  }

  const handBackButton = (
    <AppPressable
      aria-label={`${t('claims.handBack')}: ${child.name}, ${task.title}`}
      disabled={!isClaim(entry)}
      onPress={handBack}
      style={styles.handBack}
    >
      <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.2} centered>
        {t('claims.handBack')}
      </AppText>
    </AppPressable>
  );
  return (
    <TextRow gap="sm" pictures={2 * sizes.touch} trailing={handBackButton}>
      <EntryRow entry={entry} birthDate={child.birthDate} when={when} />
    </TextRow>
  );
}

/**
 * An answered claim keeps its place, and one that arrives meanwhile waits at the end until the
 * parent asks for it. So no row moves, and "Hepsini onayla" confirms only what is listed.
 */
export function WaitingClaims({ childId }: { childId: string | null }): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const claims = useClaims(childId ?? undefined);
  const [picked, pick] = useState(claims);
  const [wasFocused, setWasFocused] = useState(true);
  const isFocused = useIsFocused();
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    pick(claims);
  }
  const listed = useLatestEntries(picked);
  const arrived = claims.filter((claim) => !listed.includes(claim));
  if (listed.length === 0 && arrived.length > 0) pick(claims);

  if (listed.length === 0)
    return <EmptyState emoji="🌱" title={t('claims.none')} body={t('claims.noneBody')} />;

  const groups = children
    .map((child) => ({ child, own: listed.filter(({ task }) => task.childId === child.id) }))
    .filter(({ own }) => own.length > 0);
  const confirmAll = { label: t('claims.confirmAll'), picks: isClaim };
  return (
    <Column role="group" aria-label={t('claims.title')} gap="sm">
      <CardGrid>
        {groups.map(({ child, own }) => (
          <GridCard key={child.id} aria-label={child.name}>
            <Column style={styles.heading}>
              <TextRow
                gap="sm"
                leading={<ChildIcon child={child} size={36} />}
                trailing={
                  own.length > 1 && (
                    <TickAllButton {...confirmAll} about={child.name} entries={own} />
                  )
                }
              >
                <ChildName name={child.name} numberOfLines={1} level={2} />
              </TextRow>
            </Column>
            {own.map((entry) => (
              <ClaimRow key={entry.instance.id} entry={entry} child={child} />
            ))}
          </GridCard>
        ))}
      </CardGrid>
      {groups.length > 1 && <TickAllButton {...confirmAll} entries={listed} />}
      {arrived.length > 0 && (
        <PillButton
          size="compact"
          icon="hourglass"
          label={t('claims.showNew', { claims: arrived.length })}
          onPress={() => pick(claims)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.xs },
  handBack: { width: 60, marginRight: -space.sm, justifyContent: 'center' },
});
