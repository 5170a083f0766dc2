import { SLOT_GROUPS, type OrUnknown, type Slot } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SLOT_ICONS } from '../../theme';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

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
      <Column key={slot} role="group" aria-label={t(`slot.${slot}`)} gap="xs">
        <Row gap="sm">
          <Icon name={SLOT_ICONS[slot]} size={16} tone="accent" />
          <AppText variant="label" tone="accent">
            {t(`slot.${slot}`)}
          </AppText>
        </Row>
        {inSlot.map(renderItem)}
      </Column>
    );
  });
}
