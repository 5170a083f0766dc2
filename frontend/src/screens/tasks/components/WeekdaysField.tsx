import { EVERY_DAY } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { MultiSelectField } from '../../../components/fields/MultiSelectField';
import { Row } from '../../../components/layout/Stack';
import { REPEAT_PATTERNS, weekdayName } from '../../../locales/formatWeekdays';
import { AS_IF_TYPED, type TaskValues } from '../taskForm';

export function WeekdaysField({ form }: { form: UseFormReturn<TaskValues> }): ReactElement {
  const { t } = useTranslation();
  const days = EVERY_DAY.map((value) => ({ value, label: weekdayName(value) }));
  return (
    <MultiSelectField
      control={form.control}
      name="weekdays"
      label={t('taskEditor.weekdays')}
      choices={days}
      isDense
    >
      <Row gap="sm" wrap>
        {REPEAT_PATTERNS.map(({ key, weekdays }) => (
          <PillButton
            key={key}
            variant="soft"
            size="compact"
            label={t(`repeat.${key}`)}
            onPress={() => form.setValue('weekdays', [...weekdays], AS_IF_TYPED)}
          />
        ))}
      </Row>
    </MultiSelectField>
  );
}
