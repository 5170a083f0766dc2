import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteCounts } from '../../hooks/data';
import { Callout } from './Callout';

/** For a parent who is about to withdraw or leave: how many notes would go, and how many stay. */
export function NoteCountsNotice(): ReactElement {
  const { t } = useTranslation();
  const { data } = useNoteCounts();
  return <Callout icon="document-text" text={data ? t('notes.counts', { ...data }) : null} />;
}
