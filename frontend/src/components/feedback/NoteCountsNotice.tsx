import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteCounts } from '../../hooks/data';
import { Callout } from './Callout';
import { LoadError } from './LoadError';

/** For a parent who is about to withdraw or leave: how many notes would go, and how many stay. */
export function NoteCountsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data, failure, retry } = useNoteCounts();
  if (failure) return <LoadError failure={failure} retry={retry} />;
  if (!data || data.erased + data.kept === 0) return null;
  return <Callout icon="document-text" text={t('notes.counts', { ...data })} />;
}
