import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { PillButton } from '../../components/buttons/PillButton';
import { Panel } from '../../components/cards/Panel';
import { Callout } from '../../components/feedback/Callout';
import { NoticeLayer } from '../../components/feedback/NoticeLayer';
import { Toast } from '../../components/feedback/Toast';
import { TextField } from '../../components/fields/TextField';
import { OnboardingPage } from '../../components/layout/OnboardingPage';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { interceptBackButton } from '../../services/device/backHandler';
import { chooseServer, keepServer } from '../../services/serverChoice';
import { useServerStore } from '../../store/serverStore';

/** For a build with no address of its own. `offered` is the server that an invitation names. */
export function ServerChoiceScreen({ offered }: { offered: string | null }): ReactElement {
  const { t } = useTranslation();
  const present = useServerStore((state) => state.address);
  const known = offered ?? present;
  const { control, submit } = useSubmitForm({ address: known ?? '' }, async (typed, form) => {
    const message = await chooseServer(typed.address);
    if (message) form.setError('address', { message });
  });
  useEffect(() => (known ? interceptBackButton(keepServer) : undefined), [known]);

  return (
    <>
      <OnboardingPage title={t('appName')} lead={t('serverChoice.lead')}>
        {offered && <Callout icon="mail-open" text={t('serverChoice.offered', { offered })} />}
        <Panel gap="lg">
          <TextField
            control={control}
            name="address"
            label={t('serverChoice.label')}
            hint={t('serverChoice.hint')}
            placeholder={t('serverChoice.example')}
            rule={(typed) => (typed.trim() ? null : t('fieldProblem.required'))}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => void submit.run()}
          />
          <ActionButton label={t('serverChoice.connect')} action={submit} />
          {known && <PillButton variant="soft" label={t('common.cancel')} onPress={keepServer} />}
        </Panel>
      </OnboardingPage>
      {/* No navigator is there yet to say that an opened link was cut off. */}
      <NoticeLayer>
        <Toast />
      </NoticeLayer>
    </>
  );
}
