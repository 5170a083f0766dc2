import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentNames } from '../../hooks/useParentNames';
import { AppText } from './AppText';

export function NoteAuthors({ authorIds }: { authorIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const nameOf = useParentNames();
  if (authorIds.length === 0) return null;
  return (
    <AppText variant="small" tone="muted">
      {t('notes.authors', { names: authorIds.map(nameOf).join(', ') })}
    </AppText>
  );
}
