import type { OperatorDetails } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAboutServer } from '../../hooks/data';
import { AwaitedRead } from '../feedback/AwaitedRead';
import { Column } from '../layout/Flow';
import { Copy } from '../text/Copy';
import { Panel } from './Panel';

/** Who runs this server, as far as its settings say. */
export function OperatorCard({ details }: { details: (keyof OperatorDetails)[] }): ReactElement {
  const { t } = useTranslation();
  const about = useAboutServer();
  if (!about.data) return <AwaitedRead read={about} />;
  const { operator } = about.data;
  return (
    <Panel gap="sm">
      {details.map((detail) => (
        <Column key={detail} gap="none">
          <Copy variant="label" tone="muted">
            {t(`privacy.operator.${detail}.label`)}
          </Copy>
          <Copy selectable>{operator[detail] ?? t(`privacy.operator.${detail}.unknown`)}</Copy>
        </Column>
      ))}
    </Panel>
  );
}
