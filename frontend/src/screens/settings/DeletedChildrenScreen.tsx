import { LIMITS } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Page } from '../../components/layout/Page';
import { AppText } from '../../components/text/AppText';
import { useDeletedChildren } from '../../hooks/data';
import { DeletedChildCard } from './components/DeletedChildCard';

export function DeletedChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.deleted.title')}>
      <DeletedChildren />
    </Page>
  );
}

function DeletedChildren(): ReactElement {
  const { t } = useTranslation();
  const children = useDeletedChildren();
  if (children.length === 0) {
    return (
      <EmptyState
        emoji="🍃"
        title={t('settings.deleted.empty')}
        body={t('settings.deleted.emptyBody', { days: LIMITS.purgeAfterDays })}
      />
    );
  }
  return (
    <>
      <AppText tone="muted">{t('settings.deleted.explanation')}</AppText>
      {children.map((child) => (
        <DeletedChildCard key={child.id} child={child} />
      ))}
    </>
  );
}
