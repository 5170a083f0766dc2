import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Callout } from '../../../components/feedback/Callout';
import { ToggleRow } from '../../../components/fields/ToggleRow';
import { Section } from '../../../components/layout/Section';
import { useReminderSettings } from '../../../hooks/data';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { permission, isOn, setOn, ask } = useReminderSettings();

  function toggle(wantsReminders: boolean): void {
    setOn(wantsReminders);
    if (wantsReminders) ask();
  }

  return (
    <Section title={t('settings.reminders.title')}>
      {permission === 'unsupported' ? (
        <Callout icon="phone-portrait-outline" text={t('settings.reminders.unsupported')} />
      ) : (
        <Panel>
          <ToggleRow
            label={t('settings.reminders.switch')}
            hint={t('settings.reminders.hint')}
            value={isOn}
            onChange={toggle}
          />
        </Panel>
      )}
      {permission === 'denied' && (
        <Callout tone="problem" icon="notifications-off" text={t('settings.reminders.denied')}>
          <PillButton
            size="compact"
            label={t('settings.reminders.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Callout>
      )}
      {permission === 'undetermined' && isOn && (
        <Callout icon="notifications" text={t('settings.reminders.undetermined')}>
          <PillButton size="compact" label={t('settings.reminders.allow')} onPress={ask} />
        </Callout>
      )}
    </Section>
  );
}
