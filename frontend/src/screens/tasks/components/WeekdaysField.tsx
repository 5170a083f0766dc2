import { comingDayRule, EVERY_DAY, type Day } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FormField } from '../../../components/fields/FormField';
import { MultiSelectField } from '../../../components/fields/MultiSelectField';
import { Row } from '../../../components/layout/Stack';
import { useToday } from '../../../hooks/data';
import { REPEAT_PATTERNS, weekdayName } from '../../../locales/formatWeekdays';
import { AS_IF_TYPED, type TaskValues } from '../taskForm';

interface Props {
  form: UseFormReturn<TaskValues>;
  /** A one-off's date, which may have passed. */
  storedDay?: Day | null;
}

export function WeekdaysField({ form: { control, setValue }, storedDay }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isOnce = useWatch({ control, name: 'isOnce' });

  function repeatOn(weekdays: readonly number[]): void {
    setValue('isOnce', false, AS_IF_TYPED);
    setValue('weekdays', [...weekdays], AS_IF_TYPED);
  }

  const shortcuts = (
    <Row gap="sm" wrap>
      {REPEAT_PATTERNS.map(({ key, weekdays }) => (
        <PillButton
          key={key}
          variant="soft"
          size="compact"
          label={t(`repeat.${key}`)}
          onPress={() => repeatOn(weekdays)}
        />
      ))}
      <PillButton
        variant={isOnce ? 'filled' : 'soft'}
        icon={isOnce ? 'checkmark' : undefined}
        size="compact"
        label={t('repeat.once')}
        onPress={() => setValue('isOnce', true, AS_IF_TYPED)}
      />
    </Row>
  );

  if (isOnce) {
    return (
      <>
        <FormField label={t('taskEditor.weekdays')}>{shortcuts}</FormField>
        <DateTimeField
          control={control}
          name="onceFrom"
          mode="date"
          label={t('taskEditor.onceFrom')}
          hint={t('taskEditor.onceHint')}
          rule={(day) => (day === storedDay ? null : comingDayRule(today)(day))}
        />
      </>
    );
  }
  const days = EVERY_DAY.map((value) => ({ value, label: weekdayName(value) }));
  return (
    <MultiSelectField
      control={control}
      name="weekdays"
      label={t('taskEditor.weekdays')}
      choices={days}
      isDense
    >
      {shortcuts}
    </MultiSelectField>
  );
}
