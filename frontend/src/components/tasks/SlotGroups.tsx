import { SLOT_GROUPS, type OrUnknown, type Slot } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SLOT_ICONS } from '../../theme';
import { LabeledGroup } from '../layout/LabeledGroup';

interface Props<Item> {
  items: readonly Item[];
  slotOf: (item: Item) => OrUnknown<Slot>;
  renderItem: (item: Item) => ReactElement;
}

/** From morning to night, each slot that has something, under its name. */
export function SlotGroups<Item>({ items, slotOf, renderItem }: Props<Item>): ReactElement[] {
  const { t } = useTranslation();
  return SLOT_GROUPS.flatMap((slot) => {
    const inSlot = items.filter((item) => slotOf(item) === slot);
    if (inSlot.length === 0) return [];
    return (
      <LabeledGroup key={slot} icon={SLOT_ICONS[slot]} label={t(`slot.${slot}`)}>
        {inSlot.map(renderItem)}
      </LabeledGroup>
    );
  });
}
