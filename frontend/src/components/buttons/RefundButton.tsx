import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { refundRequest } from '../../services/rewardRequests';
import { ActionButton } from './ActionButton';

interface Props {
  requestId: string;
  about: string;
  isGiven: boolean;
}

export function RefundButton({ requestId, about, isGiven }: Props): ReactElement {
  const { t } = useTranslation();
  const refund = useAction(() => refundRequest(requestId, isGiven), { asToast: true });
  return (
    <ActionButton
      size="compact"
      variant={isGiven ? 'plain' : 'soft'}
      grow={!isGiven}
      label={t('store.refund')}
      about={about}
      action={refund}
    />
  );
}
