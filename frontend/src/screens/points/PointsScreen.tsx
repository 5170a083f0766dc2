import { formatNumber } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { Panel } from '../../components/cards/Panel';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import { Column, Row } from '../../components/layout/Stack';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { RouteProps } from '../../config/routes';
import { useChild } from '../../hooks/data';
import { PointsLines } from './components/PointsLines';

export function PointsScreen({ route }: RouteProps<'Points'>): ReactElement {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const syncNotice = useSyncNotice();
  if (!child) return <NotFoundPage />;

  return (
    <Page title={t('points.title')} subtitle={child.name} footer={syncNotice}>
      <Panel background="accentFill" gap="sm">
        <Row>
          <Column gap="none" grow>
            <AppText variant="label" tone="onFill">
              {t('points.balance')}
            </AppText>
            <Row gap="sm">
              <Icon name="star" tone="star" size={30} />
              <AppText variant="display" tone="onFill">
                {formatNumber(child.pointsBalance)}
              </AppText>
            </Row>
          </Column>
          <ChildIcon child={child} />
        </Row>
        <AppText variant="small" tone="onFill">
          {t('points.promise')}
        </AppText>
      </Panel>
      <PointsLines child={child} />
    </Page>
  );
}
