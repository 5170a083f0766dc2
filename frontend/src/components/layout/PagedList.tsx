import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';

const PAGE_SIZE = 20;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown once every item is. */
  atEnd?: ReactNode;
}

export function ShowMoreButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton variant="plain" size="compact" label={t('common.showMore')} onPress={onPress} />
  );
}

/** A list that grows with the years, inside a page that scrolls: it shows a portion at a time. */
export function PagedList<Item>({ items, renderItem, atEnd }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown ? (
        <ShowMoreButton onPress={() => setShown(shown + PAGE_SIZE)} />
      ) : (
        atEnd
      )}
    </>
  );
}
