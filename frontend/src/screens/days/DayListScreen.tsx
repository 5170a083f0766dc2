import { fieldRules, shiftDay } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceButton } from '../../components/buttons/BalanceButton';
import { PeriodStepper } from '../../components/buttons/PeriodStepper';
import { PillButton } from '../../components/buttons/PillButton';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { ListRow } from '../../components/cards/ListRow';
import { Panel } from '../../components/cards/Panel';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import { AnyDayEntries } from '../../components/tasks/AnyDayEntries';
import type { RouteProps } from '../../config/routes';
import { useRoster, useToday } from '../../hooks/data';
import { formatRelativeDay } from '../../locales/formatDays';
import { sizes } from '../../theme';

export function DayListScreen({ route }: RouteProps<'DayList'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const children = useRoster();
  const syncNotice = useSyncNotice();
  const asked = fieldRules.day(route.params?.day ?? '');
  const [day, setDay] = useState(
    'value' in asked && asked.value <= today ? asked.value : shiftDay(today, -1),
  );

  const stepper = (
    <PeriodStepper
      title={formatRelativeDay(day, today)}
      earlierLabel={t('days.earlier')}
      laterLabel={t('days.later')}
      isLatest={day >= today}
      onStep={(step) => setDay(shiftDay(day, step))}
    />
  );
  return (
    <Page
      title={t('days.title')}
      subtitle={t('days.subtitle')}
      controls={stepper}
      footer={syncNotice}
    >
      {children.map((child) => (
        <Panel key={child.id} role="group" aria-label={child.name}>
          <ListRow
            leading={<ChildIcon child={child} size={sizes.touch} />}
            title={child.name}
            trailing={<BalanceButton child={child} />}
          />
          <AnyDayEntries child={child} day={day} />
        </Panel>
      ))}
      <PillButton
        variant="soft"
        icon="leaf"
        label={t('away.rest')}
        onPress={() => navigation.navigate('RestDays', { day })}
      />
    </Page>
  );
}
