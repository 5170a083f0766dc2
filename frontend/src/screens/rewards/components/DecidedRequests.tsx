import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Section } from '../../../components/layout/Section';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { sizes } from '../../../theme';

const SHOWN = 5;

export function DecidedRequests(): ReactElement | null {
  const { t } = useTranslation();
  const rows = useRewardRequests().flatMap(({ redemption: { id, status, cost }, reward, child }) =>
    status === 'requested' ? (
      []
    ) : (
      <ListRow
        key={id}
        leading={<RewardPicture reward={reward} size={sizes.touch} />}
        title={reward.title}
        detail={`${child.name} · ${t(`store.decided.${status}`)}`}
        trailing={<StarPill points={cost} />}
      />
    ),
  );
  if (rows.length === 0) return null;
  return (
    <Section title={t('store.history')}>
      <Panel>{rows.slice(0, SHOWN)}</Panel>
    </Section>
  );
}
