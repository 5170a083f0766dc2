import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../layout/Page';
import { EmptyState } from './EmptyState';

/** Stands in for a screen whose record was deleted while it was open, or before a link was. */
export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <EmptyState emoji="🍃" title={t('gone.title')} body={t('gone.body')} />
    </Page>
  );
}
