import { areaHighlightsOf, percentOf, showPercent, type AreaTally } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { Column, Row } from '../../../components/layout/Flow';
import { TextRow } from '../../../components/layout/TextRow';
import { FillBar } from '../../../components/progress/FillBar';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { nameOfTally } from '../../../locales/figureNames';
import { AREA_COLORS } from '../../../theme';

const HIGHLIGHTS = [
  { kind: 'strongest', icon: 'sparkles', ink: 'growth', ground: 'growthSoft' },
  { kind: 'toSupport', icon: 'heart', ink: 'waiting', ground: 'waitingSoft' },
] as const;

export function AreaReport({ areas }: { areas: readonly AreaTally[] }): ReactElement {
  const { t } = useTranslation();
  const highlights = areaHighlightsOf(areas);
  return (
    <>
      <Panel role="group" aria-label={t('reports.areas')}>
        {areas.map((tally) => (
          <Column key={tally.area} gap="xs">
            <AreaLine tally={tally} />
            {tally.scheduled > 0 && (
              <FillBar
                value={tally.done}
                total={tally.scheduled}
                color={AREA_COLORS[tally.area]}
                height={12}
                label={`${t(`area.${tally.area}`)}: ${nameOfTally(tally)}`}
              />
            )}
          </Column>
        ))}
      </Panel>
      {highlights &&
        HIGHLIGHTS.map(({ kind, icon, ink, ground }) => (
          <Panel key={kind} role="group" aria-label={t(`reports.${kind}`)} ground={ground} gap="xs">
            <Row gap="sm">
              <Glyph name={icon} size={18} tone={ink} />
              <Copy variant="label" tone={ink}>
                {t(`reports.${kind}`)}
              </Copy>
            </Row>
            <AreaLine tally={highlights[kind]} />
            {kind === 'toSupport' && (
              <Copy variant="small">{t(`reports.tips.${highlights.toSupport.area}`)}</Copy>
            )}
          </Panel>
        ))}
    </>
  );
}

function AreaLine({ tally }: { tally: AreaTally }): ReactElement {
  const { t } = useTranslation();
  const percent = percentOf(tally);
  const figures = (
    <Copy variant="label" tone="muted">
      {percent === null
        ? t('reports.noTasks')
        : `${t('reports.counts', { ...tally })} · ${showPercent(percent)}`}
    </Copy>
  );
  return (
    <TextRow gap="sm" trailing={figures}>
      <Copy variant="strong">{t(`area.${tally.area}`)}</Copy>
    </TextRow>
  );
}
