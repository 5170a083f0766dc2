import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureTextOf } from '../../hooks/useAction';
import { PillButton } from '../buttons/PillButton';
import { Callout } from './Callout';

interface Props {
  failure: unknown;
  retry: () => unknown;
}

export function LoadFailure({ failure, retry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="problem" text={failureTextOf(failure)}>
      <PillButton variant="plain" size="compact" label={t('common.retry')} onPress={retry} />
    </Callout>
  );
}
