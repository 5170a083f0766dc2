import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PageFrame } from '../../components/layout/PageFrame';
import type { serverAddressProblem } from '../../config/server';

interface Props {
  problem: NonNullable<typeof serverAddressProblem>;
}

export function ServerAddressScreen({ problem }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <EmptyState
        level={1}
        emoji="🔌"
        title={t('serverAddress.title')}
        body={t(`serverAddress.${problem}`)}
      />
    </PageFrame>
  );
}
