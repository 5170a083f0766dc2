import type { OperatorDetails } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAboutServer } from '../../hooks/data';
import { LoadFailure } from '../feedback/LoadFailure';
import { Spinner } from '../feedback/Spinner';
import { Column } from '../layout/Flow';
import { Copy } from '../text/Copy';
import { Panel } from './Panel';

/** Who runs this server, as far as its settings say. */
export function OperatorCard({ details }: { details: (keyof OperatorDetails)[] }): ReactElement {
  const { t } = useTranslation();
  const { data, failure, retry } = useAboutServer();
  if (failure) return <LoadFailure failure={failure} retry={retry} />;
  if (!data) return <Spinner />;
  return (
    <Panel gap="sm">
      {details.map((detail) => (
        <Column key={detail} gap="none">
          <Copy variant="label" tone="muted">
            {t(`privacy.operator.${detail}.label`)}
          </Copy>
          <Copy selectable>{data.operator[detail] ?? t(`privacy.operator.${detail}.unknown`)}</Copy>
        </Column>
      ))}
    </Panel>
  );
}
