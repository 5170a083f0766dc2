import {
  BADGE_KEYS,
  BADGE_TARGETS,
  formatDay,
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
import { Row } from '../layout/Stack';
import { LinearProgress } from '../progress/LinearProgress';
import { AppText } from '../text/AppText';
import { BadgeMedal } from './BadgeMedal';

type Subscribers = 'parent' | 'child';

function EarnedNote({
  award,
  audience,
}: {
  award: BadgeAward;
  audience: Subscribers;
}): ReactElement {
  const { t } = useTranslation();
  const day = formatDay(wallClockAt(award.awardedAt, useUtcOffset()).day, 'numeric');
  return (
    <AppText variant="small" centered>
      {audience === 'child' ? t(`badges.${award.badgeKey}.earned`) : t('badges.earnedOn', { day })}
    </AppText>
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
        <LinearProgress
          value={child.doneCount}
          total={target}
          label={note}
          color={child.color}
          height={12}
        />
      )}
      <AppText aria-hidden={isUnderWay} variant="small" tone="muted" centered>
        {note}
      </AppText>
    </>
  );
}

interface Props {
  childId: string;
  audience: Subscribers;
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
          background={award && 'starSoft'}
          gap="xs"
          style={[styles.place, { minWidth: wordWidth() + space.lg }]}
        >
          <BadgeMedal
            badgeKey={key}
            isEarned={Boolean(award)}
            size={audience === 'child' ? 92 : 72}
          />
          <AppText variant="strong" centered>
            {t(`badges.${key}.name`)}
          </AppText>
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
