import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { PillButton } from '../../components/buttons/PillButton';
import { SegmentSwitch } from '../../components/buttons/SegmentSwitch';
import { AppMark } from '../../components/cards/AppMark';
import { Panel } from '../../components/cards/Panel';
import { EmailField, PasswordField } from '../../components/fields/AccountFields';
import { Column, Row } from '../../components/layout/Flow';
import { PageFrame } from '../../components/layout/PageFrame';
import { Copy } from '../../components/text/Copy';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { signIn, signUp } from '../../services/account';
import { extent } from '../../theme';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNew, setNew] = useState(true);
  const { control, submit } = useSubmitForm({ email: '', password: '' }, ({ email, password }) =>
    (isNew ? signUp : signIn)(email, password),
  );
  const modes = [
    { value: true, label: t('welcome.newTab') },
    { value: false, label: t('welcome.returningTab') },
  ];

  return (
    <PageFrame>
      <Column gap="lg" style={styles.middle}>
        <Column gap="xs" centered>
          <AppMark size={88} />
          <Copy variant="display" level={1} centered>
            {t('appName')}
          </Copy>
          <Copy tone="muted" centered>
            {t('welcome.tagline')}
          </Copy>
        </Column>
        <Panel gap="lg">
          <SegmentSwitch
            label={t('welcome.mode')}
            choices={modes}
            value={isNew}
            onChange={setNew}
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
        <Row gap="none" wrap centered>
          {!isNew && (
            <PillButton
              variant="plain"
              size="compact"
              label={t('welcome.forgot')}
              onPress={() => navigation.navigate('Recovery')}
            />
          )}
          <PillButton
            variant="plain"
            size="compact"
            label={t('welcome.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  middle: { margin: 'auto', width: '100%', maxWidth: extent.sheet },
});
