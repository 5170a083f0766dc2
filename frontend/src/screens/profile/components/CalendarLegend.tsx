import { formatPercent } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { DayTile } from './DayTile';

/** Hidden from screen readers, to which each day says its own figure. */
export function CalendarLegend({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  const samples = [
    ...[0, 50, 100].map((percent) => ({ label: formatPercent(percent), percent })),
    { label: t('reports.restDay'), percent: null, isRest: true },
  ];
  return (
    <Row aria-hidden centered wrap>
      {samples.map(({ label, ...sample }) => (
        <Row key={label} gap="xs">
          <DayTile color={color} {...sample} />
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
