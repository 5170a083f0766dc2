import { stageOf } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundButton } from '../../../components/buttons/RefundButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Section } from '../../../components/layout/Section';
import { Column } from '../../../components/layout/Stack';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { sizes } from '../../../theme';

const SHOWN = 5;

export function DecidedRequests(): ReactElement | null {
  const { t } = useTranslation();
  const rows = useRewardRequests().flatMap((request) => {
    const { id, title, cost, child } = request;
    const stage = stageOf(request);
    if (stage === 'requested' || stage === 'approved') return [];
    return (
      <Column key={id} gap="none">
        <ListRow
          leading={<RewardPicture reward={request} size={sizes.touch} />}
          title={title}
          detail={`${child.name} · ${t(`store.decided.${stage}`)}`}
          trailing={<StarPill points={cost} />}
        />
        {stage === 'given' && (
          <RefundButton requestId={id} about={`${child.name}, ${title}`} isGiven />
        )}
      </Column>
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t('store.history')}>
      <Panel>{rows.slice(0, SHOWN)}</Panel>
    </Section>
  );
}
