import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessageOf } from '../../services/errorMessages';
import { PillButton } from '../buttons/PillButton';
import { Callout } from './Callout';

interface Props {
  failure: unknown;
  retry: () => unknown;
}

export function LoadError({ failure, retry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="problem" text={errorMessageOf(failure)}>
      <PillButton variant="plain" size="compact" label={t('common.retry')} onPress={retry} />
    </Callout>
  );
}
