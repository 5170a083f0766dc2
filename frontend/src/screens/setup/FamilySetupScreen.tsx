import type { Family } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { InviteCodeCard } from '../../components/cards/InviteCodeCard';
import { WaitingInvitation } from '../../components/feedback/WaitingInvitation';
import { EntryPage } from '../../components/layout/EntryPage';
import { setFounding } from '../../store/setupStore';
import { AccountLinks } from './components/AccountLinks';
import { SetupForm } from './components/SetupForm';

export function FamilySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const [founded, setFounded] = useState<Family>();

  if (founded) {
    return (
      <EntryPage key="founded" title={t('setup.founded.title')} lead={founded.name}>
        <InviteCodeCard code={founded.inviteCode} explanation={t('setup.founded.explanation')} />
        <PillButton
          variant="soft"
          icon="arrow-forward"
          label={t('setup.founded.toBoard')}
          onPress={() => setFounding(false)}
        />
      </EntryPage>
    );
  }
  return (
    <EntryPage title={t('setup.title')} lead={t('setup.lead')}>
      <WaitingInvitation text={t('setup.invitation.filledIn')} />
      <SetupForm onFounded={setFounded} />
      <AccountLinks />
    </EntryPage>
  );
}
