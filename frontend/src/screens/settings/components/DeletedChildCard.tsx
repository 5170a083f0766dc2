import { purgeDayOf, formatDay, type Child } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeChild, restoreChild } from '../../../api/children';
import { DeleteButton } from '../../../components/buttons/DeleteButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { useUtcOffset } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { showToast } from '../../../store/toastStore';

export function DeletedChildCard({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const { id, name, deletedAt } = child;
  const utcOffset = useUtcOffset();
  const day = deletedAt && formatDay(purgeDayOf(deletedAt, utcOffset), 'numeric');
  const restoring = useAction(
    () => restoreChild(id).then(() => showToast(t('settings.deleted.restored', { name }))),
    { asToast: true },
  );
  return (
    <Panel role="group" aria-label={name}>
      <ListRow
        leading={<ChildIcon child={child} />}
        title={name}
        detail={t('settings.deleted.purgeDay', { day })}
      />
      <Row gap="xs" wrap centered>
        <PillButton
          grow
          variant="soft"
          icon="arrow-undo"
          label={t('settings.deleted.restore')}
          isBusy={restoring.isBusy}
          onPress={restoring.run}
        />
        <DeleteButton
          label={t('settings.deleted.purge')}
          question={t('settings.deleted.question')}
          consequence={t('settings.deleted.consequence', { name })}
          onDelete={() => removeChild(id, true, { ifDeleted: true })}
        />
      </Row>
    </Panel>
  );
}
