import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeMedal } from '../../../components/badges/BadgeMedal';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { useBadges } from '../../../hooks/data';
import { extent, wordWidth } from '../../../theme';

export function EarnedBadges({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  // Medals are slow to draw, so they follow the report by a moment.
  const awards = useDeferredValue(useBadges(childId), []);
  if (awards.length === 0) return null;
  return (
    <Panel role="group" aria-label={t('reports.badges')} ground="starSoft" gap="sm">
      <Copy variant="strong">{t('reports.badges')}</Copy>
      <Row gap="sm" wrap>
        {awards.map(({ badgeKey }) => (
          <Row key={badgeKey} gap="xs" style={{ width: extent.field + wordWidth() }}>
            <BadgeMedal badgeKey={badgeKey} isEarned size={extent.touch} />
            <Copy variant="label">{t(`badges.${badgeKey}.name`)}</Copy>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}
