import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { PillButton } from '../../components/buttons/PillButton';
import { PrivacyLink } from '../../components/buttons/PrivacyLink';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { Panel } from '../../components/cards/Panel';
import { Callout } from '../../components/feedback/Callout';
import { InstallHint } from '../../components/feedback/InstallHint';
import { WaitingInvitation } from '../../components/feedback/WaitingInvitation';
import { EmailField, PasswordField } from '../../components/fields/AccountFields';
import { OnboardingPage } from '../../components/layout/OnboardingPage';
import { Row } from '../../components/layout/Stack';
import { useActionOfTab } from '../../hooks/useActionOfTab';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { signIn, signUp } from '../../services/account';
import { useErasureStore } from '../../store/erasureStore';
import { setRecoveryEmail } from '../../store/recoveryStore';
import { useSetupStore } from '../../store/setupStore';
import { ChosenServer } from './components/ChosenServer';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wasSignedOut = useSetupStore((state) => state.wasSignedOut);
  const mayBeErased = useErasureStore((state) => state.isUnanswered);
  const [isNew, setNew] = useState(!wasSignedOut);
  const { control, ...form } = useSubmitForm({ email: '', password: '' }, ({ email, password }) =>
    (isNew ? signUp : signIn)(email, password),
  );
  const submit = useActionOfTab(isNew, form.submit);
  const modes = [
    { value: true, label: t('welcome.newTab') },
    { value: false, label: t('welcome.returningTab') },
  ];

  function chooseMode(wantsNew: boolean): void {
    // What one tab refuses, such as a taken e-mail, is right for the other.
    form.clearErrors();
    setNew(wantsNew);
  }

  function openRecovery(): void {
    setRecoveryEmail(form.getValues('email'));
    navigation.navigate('Recovery');
  }

  return (
    <OnboardingPage
      title={t('appName')}
      lead={t(wasSignedOut ? 'welcome.signedOut' : 'welcome.tagline')}
    >
      {mayBeErased && <Callout text={t('welcome.erasureUnanswered')} />}
      <InstallHint isBeforeSignUp otherwise={<WaitingInvitation text={t('welcome.invited')} />} />
      <Panel gap="lg">
        <SegmentedControl
          label={t('welcome.mode')}
          choices={modes}
          value={isNew}
          onChange={chooseMode}
        />
        <EmailField control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          label={t('common.password')}
          isNew={isNew}
          onSubmitEditing={() => void submit.run()}
        />
        <ActionButton label={t(isNew ? 'welcome.signUp' : 'welcome.signIn')} action={submit} />
      </Panel>
      <ChosenServer />
      <Row gap="none" wrap centered>
        {!isNew && (
          <PillButton
            variant="plain"
            size="compact"
            label={t('welcome.forgot')}
            onPress={openRecovery}
          />
        )}
        <PrivacyLink />
      </Row>
    </OnboardingPage>
  );
}
