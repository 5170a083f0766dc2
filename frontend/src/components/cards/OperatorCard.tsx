import type { OperatorDetails } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../hooks/data';
import { QueryFallback } from '../feedback/QueryFallback';
import { Column } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Panel } from './Panel';

/** Who runs this server, as far as its settings say. */
export function OperatorCard({ details }: { details: (keyof OperatorDetails)[] }): ReactElement {
  const { t } = useTranslation();
  const about = useServerInfo();
  if (!about.data) return <QueryFallback read={about} />;
  const { operator } = about.data;
  return (
    <Panel gap="sm">
      {details.map((detail) => (
        <Column key={detail} gap="none">
          <AppText variant="label" tone="muted">
            {t(`privacy.operator.${detail}.label`)}
          </AppText>
          <AppText selectable>
            {operator[detail] ?? t(`privacy.operator.${detail}.unknown`)}
          </AppText>
        </Column>
      ))}
    </Panel>
  );
}
