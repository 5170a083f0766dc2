import { formatDay, type Parent } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmNewcomer, removeNewcomer } from '../../../api/families';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Sheet } from '../../../components/feedback/Sheet';
import { PasswordField } from '../../../components/fields/AccountFields';
import { AppText } from '../../../components/text/AppText';
import { useFamily, useParents } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { useZoneClock } from '../../../hooks/useZoneClock';
import { useAccountStore } from '../../../store/accountStore';
import { showToast } from '../../../store/toastStore';

/** Shows the founder who has joined, until they answer. */
export function NewcomerCard(): ReactElement | null {
  const newcomerId = useFamily()?.newcomerId;
  const ownId = useAccountStore(({ parent }) => parent?.userId);
  const newcomer = useParents().find(({ userId }) => userId === newcomerId);
  if (!newcomerId || newcomerId === ownId) return null;
  return newcomer ? (
    <Question key={newcomer.userId} newcomer={newcomer} />
  ) : (
    <Departure userId={newcomerId} />
  );
}

function Departure({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAction(() => confirmNewcomer(userId));
  return (
    <Panel gap="sm">
      <AppText>{t('newcomer.left')}</AppText>
      <ActionButton size="compact" variant="soft" label={t('common.ok')} action={confirmation} />
    </Panel>
  );
}

function Question({
  newcomer: { userId, displayName: name, joinedAt },
}: {
  newcomer: Parent;
}): ReactElement {
  const { t } = useTranslation();
  const [isRemoving, setRemoving] = useState(false);
  const confirmation = useAction(() => confirmNewcomer(userId));
  const { day, time } = useZoneClock().wallClockOf(joinedAt ?? 0);
  return (
    <Panel gap="sm">
      <AppText variant="heading" level={2}>
        {name ? t('newcomer.title', { name }) : t('newcomer.titleWithoutName')}
      </AppText>
      <AppText variant="small" tone="muted">{`${formatDay(day, 'recent')} · ${time}`}</AppText>
      <AppText>{t('newcomer.body')}</AppText>
      <ActionButton size="compact" label={t('newcomer.known')} action={confirmation} />
      <PillButton
        size="compact"
        variant="plainDanger"
        label={t('newcomer.unknown')}
        onPress={() => setRemoving(true)}
      />
      {isRemoving && <RemovalSheet userId={userId} onClose={() => setRemoving(false)} />}
    </Panel>
  );
}

function RemovalSheet({ userId, onClose }: { userId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = useSubmitForm({ password: '' }, async ({ password }) => {
    await removeNewcomer(userId, password);
    showToast(t('newcomer.removed'));
  });
  return (
    <Sheet title={t('newcomer.question')} onClose={onClose}>
      <AppText>{t('newcomer.consequence')}</AppText>
      <PasswordField control={control} name="password" label={t('settings.erasure.password')} />
      <ActionButton variant="danger" label={t('newcomer.remove')} action={submit} />
    </Sheet>
  );
}
