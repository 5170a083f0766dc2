import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';

const PORTION = 20;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A list that grows with the years, inside a page that scrolls: it shows a portion at a time. */
export function LongList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PORTION);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <PillButton
          variant="plain"
          size="compact"
          label={t('common.showMore')}
          onPress={() => setShown(shown + PORTION)}
        />
      )}
    </>
  );
}
