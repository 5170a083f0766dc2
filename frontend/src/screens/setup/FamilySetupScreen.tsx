import type { Family } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { InviteCodeCard } from '../../components/cards/InviteCodeCard';
import { WaitingInvitation } from '../../components/feedback/WaitingInvitation';
import { OnboardingPage } from '../../components/layout/OnboardingPage';
import { useUpdateHold } from '../../hooks/useUpdateHold';
import { setCreatingFamily } from '../../store/setupStore';
import { AccountLinks } from './components/AccountLinks';
import { SetupForm } from './components/SetupForm';

export function FamilySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const [created, setCreated] = useState<Family>();
  useUpdateHold(created !== undefined);

  if (created) {
    const onward = (
      <PillButton
        variant="soft"
        icon="arrow-forward"
        label={t('setup.founded.toBoard')}
        onPress={() => setCreatingFamily(false)}
      />
    );
    return (
      <OnboardingPage
        key="created"
        title={t('setup.founded.title')}
        lead={created.name}
        footer={onward}
      >
        <InviteCodeCard code={created.inviteCode} explanation={t('setup.founded.explanation')} />
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage title={t('setup.title')} lead={t('setup.lead')}>
      <WaitingInvitation text={t('setup.invitation.filledIn')} />
      <SetupForm onCreated={setCreated} />
      <AccountLinks />
    </OnboardingPage>
  );
}
