import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeMedal } from '../../../components/badges/BadgeMedal';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useBadges } from '../../../hooks/data';
import { sizes, wordWidth } from '../../../theme';

export function EarnedBadges({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  // Medals are slow to draw, so they follow the report by a moment.
  const awards = useDeferredValue(useBadges(childId), []);
  if (awards.length === 0) return null;
  return (
    <Panel role="group" aria-label={t('reports.badges')} background="starSoft" gap="sm">
      <AppText variant="strong">{t('reports.badges')}</AppText>
      <Row gap="sm" wrap>
        {awards.map(({ badgeKey }) => (
          <Row key={badgeKey} gap="xs" style={{ width: sizes.field + wordWidth() }}>
            <BadgeMedal badgeKey={badgeKey} isEarned size={sizes.touch} />
            <AppText variant="label">{t(`badges.${badgeKey}.name`)}</AppText>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}
