import type { ChildIdentity, Day, OrUnknown, Slot, TaskEntry } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SLOT_ICONS, sizes, space } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { EntryRow } from './EntryRow';
import { TickAllButton } from './TickAllButton';

interface SlotProps {
  child: ChildIdentity;
  day: Day;
  slot: OrUnknown<Slot>;
  entries: readonly TaskEntry[];
}

interface Props extends SlotProps {
  /** Puts what is open first, and folds what is done. */
  folds: boolean;
  /** False where the page already names the slot. */
  hasHeading: boolean;
}

const isDone = ({ instance }: TaskEntry): boolean => instance.status === 'done';

export function TickSlotButton({ child, day, slot, entries }: SlotProps): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length < 2) return null;
  const about = `${child.name}, ${t(`slot.${slot}`)}`;
  return (
    <TickAllButton
      listId={`${child.id} ${day} ${slot}`}
      label={t('entry.tickAll')}
      about={about}
      entries={entries}
    />
  );
}

/** One child's tasks of one slot. They are arranged as they first show, and no mark moves them. */
export function SlotEntries({ folds, hasHeading, ...props }: Props): ReactElement {
  const { child, slot, entries } = props;
  const { t } = useTranslation();
  const [atFirst] = useState(folds ? entries : []);
  const [isUnfolded, setUnfolded] = useState(false);

  const wasFinished = atFirst.length > 0 && atFirst.every(isDone);
  // A fold is as high as the one row that it would hide.
  const hasFold = wasFinished || atFirst.filter(isDone).length > 1;
  function placeOf({ instance: { id } }: TaskEntry): 'top' | 'middle' | 'fold' {
    const status = atFirst.find(({ instance }) => instance.id === id)?.instance.status;
    if (status === 'done' && hasFold) return 'fold';
    return status === 'done' || status === 'claimed' ? 'middle' : 'top';
  }
  const at = (place: string): TaskEntry[] => entries.filter((entry) => placeOf(entry) === place);
  const folded = at('fold');
  const rowOf = (entry: TaskEntry): ReactElement => (
    <EntryRow key={entry.instance.id} entry={entry} birthDate={child.birthDate} />
  );

  const name = t(`slot.${slot}`);
  const done = folded.filter(isDone).length;
  // With every tick taken back, it has nothing to hide.
  if (folded.length > 0 && done === 0 && !isUnfolded) setUnfolded(true);
  return (
    <View role="group" aria-label={name}>
      {hasHeading && folded.length < entries.length && (
        <Row gap="sm" wrap style={styles.heading}>
          <Icon name={SLOT_ICONS[slot]} size={16} tone="accent" />
          <AppText variant="label" tone="accent" style={styles.words}>
            {name}
          </AppText>
          <TickSlotButton {...props} />
        </Row>
      )}
      {[...at('top'), ...at('middle')].map(rowOf)}
      {folded.length > 0 && (
        <AppPressable
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.fold}
        >
          <Icon name={SLOT_ICONS[slot]} size={16} tone="growth" />
          <AppText variant="label" tone="growth" numberOfLines={1} style={styles.foldWords}>
            {done > 0
              ? t('entry.folded', {
                  slot: name,
                  done: done < folded.length ? `${done}/${folded.length}` : done,
                })
              : name}
          </AppText>
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />
        </AppPressable>
      )}
      {isUnfolded && folded.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch - space.md, marginBottom: 2 },
  words: { flexGrow: 1 },
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.xs },
  foldWords: { flex: 1 },
});
