import { awaitsTick, type TaskEntry } from '@aile-panosu/core';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSteadyToggle } from '../../hooks/useSteadyToggle';
import { praiseForSeveral } from '../../locales/praise';
import { markAllDone, standingTaps, undoTaps } from '../../services/marks';
import { useTickedTogetherStore } from '../../store/tickedTogetherStore';
import { hideToast, showToast } from '../../store/toastStore';
import { space, wordWidth } from '../../theme';
import { PillButton } from '../buttons/PillButton';

interface Props {
  /** Without one, the undo goes when the button does. */
  listId?: string;
  label: string;
  about?: string;
  entries: readonly TaskEntry[];
  /** Which of them it ticks. */
  picks?: (entry: TaskEntry) => boolean;
}

/** Ticks all that is left in a list, and then is the undo for just those ticks. */
export function TickAllButton({
  listId,
  label,
  about,
  entries,
  picks = awaitsTick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const ownId = useId();
  const id = listId ?? ownId;
  const tapIds = useTickedTogetherStore((lists) => lists[id]) ?? [];
  const left = entries.filter(picks).map(({ instance }) => instance);
  const ticked = entries
    .map(({ instance }) => instance)
    .filter((instance) => standingTaps(instance, tapIds).length > 0);
  const canUndo = ticked.length > 0;

  function toggle(): void {
    if (canUndo) {
      hideToast();
      return undoTaps(ticked, tapIds);
    }
    const taps = markAllDone(left);
    useTickedTogetherStore.setState({ [id]: taps });
    if (taps.length > 0) showToast(praiseForSeveral(left), 'praise');
  }

  return (
    <PillButton
      size="tight"
      variant="soft"
      // As wide with either label, or its neighbours would move.
      minWidth={wordWidth() + space.xl}
      icon={canUndo ? 'arrow-undo' : undefined}
      label={canUndo ? t('entry.undoAll') : label}
      about={about}
      disabled={!canUndo && left.length === 0}
      onPress={useSteadyToggle(canUndo, toggle)}
    />
  );
}
