import type { Redemption } from '@aile-panosu/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { Icon } from '../../../components/text/Icon';
import { withdrawRequest } from '../../../services/marks';

interface Props {
  waiting: Redemption[];
  /** Approved, and not yet given. */
  coming: Redemption[];
}

export function OwnRequests({ waiting, coming }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {coming.length > 0 && (
        <Panel role="group" aria-label={t('childMode.store.approved')} background="starSoft">
          {coming.map((request) => (
            <ListRow
              key={request.id}
              leading={<RewardPicture reward={request} />}
              title={request.title}
              detail={t('childMode.store.coming')}
              trailing={<Icon name="gift" size={30} tone="accent" />}
            />
          ))}
        </Panel>
      )}
      {waiting.length > 0 && (
        <Panel role="group" aria-label={t('childMode.store.requests')} background="waitingSoft">
          {waiting.map((request) => (
            <Fragment key={request.id}>
              <ListRow
                leading={<RewardPicture reward={request} />}
                title={request.title}
                detail={t('childMode.store.waiting')}
                trailing={<Icon name="hourglass" size={30} tone="waiting" />}
              />
              <PillButton
                size="child"
                variant="plain"
                icon="arrow-undo"
                label={t('childMode.wish.no')}
                about={request.title}
                onPress={() => withdrawRequest(request.id)}
              />
            </Fragment>
          ))}
        </Panel>
      )}
    </>
  );
}
