import { SLOT_GROUPS, type OrUnknown, type Slot } from '@aile-panosu/core';
import { Fragment, type ReactElement } from 'react';

interface Props<Item> {
  items: readonly Item[];
  slotOf: (item: Item) => OrUnknown<Slot>;
  renderGroup: (slot: OrUnknown<Slot>, items: Item[]) => ReactElement;
}

/** From morning to night, each slot that has something. */
export function SlotGroups<Item>({ items, slotOf, renderGroup }: Props<Item>): ReactElement[] {
  return SLOT_GROUPS.flatMap((slot) => {
    const inSlot = items.filter((item) => slotOf(item) === slot);
    return inSlot.length > 0 ? <Fragment key={slot}>{renderGroup(slot, inSlot)}</Fragment> : [];
  });
}
