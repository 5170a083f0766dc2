import { isAboutReturn, pointsIn, type News } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeMedal } from '../../../components/badges/BadgeMedal';
import { BONUS_PICTURE } from '../../../components/cards/BonusPicture';
import { PLAIN_REWARD_PICTURE } from '../../../components/cards/RewardPicture';
import { Icon } from '../../../components/text/Icon';
import { useToday } from '../../../hooks/data';
import { isTeen, type ChildViewProps } from '../childView';
import { Bouquet } from '../drawings/Bouquet';
import { SmilingStar } from '../drawings/StarFlower';
import { useLine } from '../useLine';
import { ContinueButton } from './ContinueButton';
import { FullScreenMessage } from './FullScreenMessage';
import { NewsDetails } from './NewsDetails';

function pictureFor(news: News, isPlain: boolean): ReactElement | string {
  if (news.kind === 'badge' && news.subjects[0])
    return <BadgeMedal badgeKey={news.subjects[0]} isEarned size={148} />;
  if (news.kind === 'bonus' && !isPlain) return BONUS_PICTURE;
  if (news.kind === 'approved') return news.subjects[0]?.icon || PLAIN_REWARD_PICTURE;
  if (isAboutReturn(news)) return isPlain ? <Icon name="wallet" size={88} tone="accent" /> : '👛';
  if (news.kind === 'finished')
    return isPlain ? <Icon name="checkmark-done" size={88} tone="growth" /> : <Bouquet />;
  return isPlain ? <Icon name="star" size={88} tone="starEdge" /> : <SmilingStar size={128} />;
}

interface Props extends ChildViewProps {
  news: News;
  onClose: () => void;
}

/** A celebration, or the quiet word that a request's points have come back. */
export function NewsPage({ child, band, news, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const finishesToday = news.kind === 'finished' && news.subjects.includes(today);
  const sentence = useLine(finishesToday ? 'allDone' : news.kind, band);
  const isPlain = isTeen(band);
  const isFestive = !isPlain && !isAboutReturn(news);
  return (
    <FullScreenMessage
      picture={pictureFor(news, isPlain)}
      color={isFestive ? undefined : child.color}
      isFestive={isFestive}
      title={t(`childMode.news.${isPlain ? 'teen' : 'child'}.${news.kind}`, {
        points: pointsIn(news),
      })}
      sentence={sentence}
      answers={<ContinueButton onPress={onClose} />}
    >
      <NewsDetails news={news} isPlain={isPlain} />
    </FullScreenMessage>
  );
}
