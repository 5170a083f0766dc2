import type { Family } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { InviteCodeCard } from '../../../components/cards/InviteCodeCard';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Section } from '../../../components/layout/Section';
import { useParents } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useParentNames } from '../../../hooks/useParentNames';
import { renewInviteCode } from '../../../services/family';
import { askToConfirm } from '../../../store/confirmationStore';
import { showToast } from '../../../store/toastStore';
import { ParentDisc } from './ParentDisc';
import { SettingRow } from './SettingRow';

export function FamilySection({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parents = useParents();
  const isFull = parents.length > 1;
  const nameOf = useParentNames();
  const renewal = useAction(
    () => renewInviteCode().then(() => showToast(t('settings.code.renewed'))),
    { asToast: true },
  );

  async function confirmAndRenew(): Promise<void> {
    const question = {
      title: t('settings.code.question'),
      body: t('settings.code.consequence'),
      confirmLabel: t('settings.code.renew'),
    };
    if (await askToConfirm(question)) await renewal.run();
  }

  return (
    <Section title={family.name}>
      <Panel>
        {parents.map((parent) => (
          <ListRow
            key={parent.userId}
            leading={<ParentDisc name={parent.displayName} />}
            title={nameOf(parent.userId)}
            detail={t(`settings.family.role.${parent.role ?? 'partner'}`)}
          />
        ))}
        <SettingRow
          icon="create-outline"
          title={t('settings.family.edit')}
          detail={t('settings.family.editDetail')}
          onPress={() => navigation.navigate('FamilyEditor')}
        />
      </Panel>
      <InviteCodeCard
        code={family.inviteCode}
        canShare={!isFull}
        explanation={t(isFull ? 'settings.code.seatsTaken' : 'settings.code.seatFree')}
      >
        <PillButton
          grow
          variant="soft"
          icon="refresh"
          label={t('settings.code.renew')}
          isBusy={renewal.isBusy}
          onPress={confirmAndRenew}
        />
      </InviteCodeCard>
    </Section>
  );
}
