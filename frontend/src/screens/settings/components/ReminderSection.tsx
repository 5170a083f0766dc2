import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Callout } from '../../../components/feedback/Callout';
import { ToggleRow } from '../../../components/fields/ToggleRow';
import { Section } from '../../../components/layout/Section';
import { useReminderSettings } from '../../../hooks/data';
import { askExactTiming, canAskExactTiming } from '../../../services/reminders/settings';

const isWeb = Platform.OS === 'web';
const context = isWeb ? 'web' : undefined;

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { permission, isOn, setOn, ask } = useReminderSettings();

  function toggle(wantsReminders: boolean): void {
    setOn(wantsReminders);
    if (wantsReminders) ask();
  }

  return (
    <Section title={t('settings.reminders.title')}>
      <Panel>
        <ToggleRow
          label={t('settings.reminders.switch')}
          hint={t('settings.reminders.hint', { context })}
          value={isOn}
          onChange={toggle}
        />
      </Panel>
      {permission === 'denied' && (
        <Callout
          tone={isWeb ? 'info' : 'problem'}
          icon="notifications-off"
          text={t('settings.reminders.denied', { context })}
        >
          {!isWeb && (
            <PillButton
              size="compact"
              label={t('settings.reminders.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Callout>
      )}
      {permission === 'undetermined' && isOn && (
        <Callout icon="notifications" text={t('settings.reminders.undetermined', { context })}>
          <PillButton size="compact" label={t('settings.reminders.allow')} onPress={ask} />
        </Callout>
      )}
      {permission === 'granted' && isOn && canAskExactTiming && (
        <Callout icon="alarm" text={t('settings.reminders.exact')}>
          <PillButton
            size="compact"
            label={t('settings.reminders.openExact')}
            onPress={askExactTiming}
          />
        </Callout>
      )}
    </Section>
  );
}
