import {
  BADGE_KEYS,
  BADGE_TARGETS,
  showDay,
  wallClockAt,
  type BadgeAward,
  type BadgeKey,
  type Child,
} from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBadges, useChild, useUtcOffset } from '../../hooks/data';
import { space, wordWidth } from '../../theme';
import { Panel } from '../cards/Panel';
import { Row } from '../layout/Flow';
import { FillBar } from '../progress/FillBar';
import { Copy } from '../text/Copy';
import { BadgeMedal } from './BadgeMedal';

type Audience = 'parent' | 'child';

function EarnedNote({ award, audience }: { award: BadgeAward; audience: Audience }): ReactElement {
  const { t } = useTranslation();
  const day = showDay(wallClockAt(award.awardedAt, useUtcOffset()).day, 'numeric');
  return (
    <Copy variant="small" centered>
      {audience === 'child' ? t(`badges.${award.badgeKey}.earned`) : t('badges.earnedOn', { day })}
    </Copy>
  );
}

/** Only the count of tasks gets a bar: a streak's would empty again when the streak ends. */
function AheadNote({ badgeKey, child }: { badgeKey: BadgeKey; child: Child }): ReactElement {
  const { t } = useTranslation();
  const { measure, target } = BADGE_TARGETS[badgeKey];
  const tasks = target - child.doneCount;
  const isUnderWay = measure === 'doneCount' && child.doneCount > 0 && tasks > 0;
  const note = isUnderWay ? t('badges.tasksToGo', { tasks }) : t(`badges.${badgeKey}.ahead`);
  return (
    <>
      {isUnderWay && (
        <FillBar
          value={child.doneCount}
          total={target}
          label={note}
          color={child.color}
          height={12}
        />
      )}
      <Copy aria-hidden={isUnderWay} variant="small" tone="muted" centered>
        {note}
      </Copy>
    </>
  );
}

interface Props {
  childId: string;
  audience: Audience;
}

/** All eight badges: those that the child holds, then those to look forward to. */
export function BadgeShelf({ childId, audience }: Props): ReactElement | null {
  const { t } = useTranslation();
  const child = useChild(childId);
  const awards = useBadges(childId);
  if (!child) return null;

  const badges = BADGE_KEYS.map((key) => ({
    key,
    award: awards.find(({ badgeKey }) => badgeKey === key),
  })).sort((a, b) => Number(!a.award) - Number(!b.award));

  return (
    <Row wrap>
      {badges.map(({ key, award }) => (
        <Panel
          key={key}
          role="group"
          aria-label={t(`badges.${key}.name`)}
          ground={award && 'starSoft'}
          gap="xs"
          style={[styles.place, { minWidth: wordWidth() + space.lg }]}
        >
          <BadgeMedal
            badgeKey={key}
            isEarned={Boolean(award)}
            size={audience === 'child' ? 92 : 72}
          />
          <Copy variant="strong" centered>
            {t(`badges.${key}.name`)}
          </Copy>
          {award ? (
            <EarnedNote award={award} audience={audience} />
          ) : (
            <AheadNote badgeKey={key} child={child} />
          )}
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    flexBasis: 136,
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: space.md,
  },
});
