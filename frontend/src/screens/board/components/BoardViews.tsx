import { awaitsTick, SLOTS, type Slot } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, type Segment } from '../../../components/buttons/SegmentedControl';
import { CountBadge } from '../../../components/cards/CountBadge';
import { Icon } from '../../../components/text/Icon';
import { useClaims, useTodaySummary } from '../../../hooks/data';
import type { BoardView } from '../useBoardView';

interface Props {
  view: BoardView;
  childId: string | null;
  hasSlots: boolean;
  onChange: (view: BoardView) => void;
}

/** The count is every child's, so no filter hides a claim without a hint. */
export function BoardViews({ view, childId, hasSlots, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const claims = useClaims().length;
  const finished = useTodaySummary((entries) =>
    SLOTS.filter((slot) => {
      const own = entries.filter(
        ({ task }) => task.slot === slot && (childId ?? task.childId) === task.childId,
      );
      return own.length > 0 && !own.some(awaitsTick);
    }),
  );

  function segmentOf(slot: Slot): Segment<BoardView> {
    const label = t(`slot.${slot}`);
    if (!finished.includes(slot)) return { value: slot, label };
    const badge = (
      <View style={styles.tick}>
        <Icon name="checkmark-circle" size={14} tone="growth" />
      </View>
    );
    return { value: slot, label, badge, spokenLabel: t('board.slotDone', { slot: label }) };
  }

  const title = t('claims.title');
  return (
    <SegmentedControl<BoardView>
      label={t('board.views')}
      choices={[
        { value: 'day', label: t(hasSlots ? 'common.all' : 'board.tasks') },
        ...(hasSlots ? SLOTS.map(segmentOf) : []),
        {
          value: 'claims',
          label: hasSlots ? t('claims.short') : title,
          badge: <CountBadge count={claims} />,
          spokenLabel: claims > 0 ? `${title}. ${t('claims.count', { claims })}` : title,
        },
      ]}
      value={view}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', top: -2, right: 0 } });
