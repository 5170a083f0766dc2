import { SLOTS, type Slot } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { childChoiceOf } from '../../../components/buttons/ChildChips';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { useEntryCount, useRoster, useToday } from '../../../hooks/data';

/** Fewer tasks than this fit on one screen. */
const SLOT_FILTER_FROM = 7;

export interface BoardFilter {
  childId: string | null;
  slot: Slot | null;
}

interface Props {
  filter: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}

/** Two taps reach one child's evening, however large the family. */
export function BoardFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const isLongDay = useEntryCount(useToday()) >= SLOT_FILTER_FROM;
  return (
    <>
      {children.length > 1 && (
        <ChipRow
          label={t('common.child')}
          choices={[{ value: null, label: t('board.everyone') }, ...children.map(childChoiceOf)]}
          value={filter.childId}
          onChange={(childId) => onChange({ ...filter, childId })}
        />
      )}
      {(isLongDay || filter.slot !== null) && (
        <SegmentedControl
          label={t('board.slots')}
          choices={[
            { value: null, label: t('common.all') },
            ...SLOTS.map((value) => ({ value, label: t(`slot.${value}`) })),
          ]}
          value={filter.slot}
          onChange={(slot) => onChange({ ...filter, slot })}
        />
      )}
    </>
  );
}
