import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PageFrame } from '../../components/layout/PageFrame';

export function UnencryptedServerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <EmptyState
        level={1}
        emoji="🔌"
        title={t('unencrypted.title')}
        body={t('unencrypted.body')}
      />
    </PageFrame>
  );
}
