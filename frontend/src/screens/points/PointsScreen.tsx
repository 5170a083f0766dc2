import { pointsAccountOf, showNumber } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { FigureTile } from '../../components/cards/FigureTile';
import { Panel } from '../../components/cards/Panel';
import { GonePage } from '../../components/feedback/GonePage';
import { Column, Row } from '../../components/layout/Flow';
import { Page } from '../../components/layout/Page';
import { Copy } from '../../components/text/Copy';
import { Glyph } from '../../components/text/Glyph';
import type { RouteProps } from '../../config/routes';
import { useChild, useRedemptions } from '../../hooks/data';
import { RecentMovements } from './components/RecentMovements';

const FIGURES = [
  ['earned', 'star'],
  ['setAside', 'hourglass'],
  ['spent', 'gift'],
  ['returned', 'arrow-undo'],
] as const;

export function PointsScreen({ route }: RouteProps<'Points'>): ReactElement {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const redemptions = useRedemptions(route.params.childId);
  if (!child) return <GonePage />;
  const account = pointsAccountOf(child, redemptions);

  return (
    <Page title={t('points.title')} subtitle={child.name}>
      <Panel ground="accentFill" gap="sm">
        <Row>
          <Column gap="none" grow>
            <Copy variant="label" tone="onFill">
              {t('points.balance')}
            </Copy>
            <Row gap="sm">
              <Glyph name="star" tone="star" size={30} />
              <Copy variant="display" tone="onFill">
                {showNumber(child.pointsBalance)}
              </Copy>
            </Row>
          </Column>
          <ChildIcon child={child} />
        </Row>
        <Copy variant="small" tone="onFill">
          {t('points.promise')}
        </Copy>
      </Panel>
      <Row wrap>
        {FIGURES.map(([figure, icon]) => (
          <FigureTile
            key={figure}
            icon={icon}
            label={t(`points.${figure}`)}
            figure={showNumber(account[figure])}
          />
        ))}
      </Row>
      <Copy variant="small" tone="muted">
        {t('points.sum', { ...account, balance: child.pointsBalance })}
      </Copy>
      <RecentMovements childId={child.id} />
    </Page>
  );
}
