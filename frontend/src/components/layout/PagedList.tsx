import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';

const PAGE_SIZE = 20;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A list that grows with the years, inside a page that scrolls: it shows a portion at a time. */
export function PagedList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <PillButton
          variant="plain"
          size="compact"
          label={t('common.showMore')}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </>
  );
}
