import {
  fieldRules,
  GOAL_PERIODS,
  suggestedEndDate,
  UNKNOWN,
  type ValidationResult,
  type Day,
} from '@aile-panosu/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FormField } from '../../../components/fields/FormField';
import { useField } from '../../../components/fields/useField';
import { useToday } from '../../../hooks/data';
import type { GoalValues } from '../goalForm';

type Period = GoalValues['period'];

interface Props {
  form: UseFormReturn<GoalValues>;
  initial: GoalValues;
}

/** The period suggests an end date, but never over one that the parent has just chosen. */
export function GoalDateFields({ form, initial }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues, setValue } = form;
  const {
    value: period,
    onChange,
    frame,
  } = useField<GoalValues, Period>({
    control,
    name: 'period',
    label: t('goals.period'),
  });
  const endOf = (chosen: Period): Day =>
    chosen === initial.period || chosen === UNKNOWN
      ? initial.endDate
      : suggestedEndDate(chosen, today);

  function choosePeriod(chosen: Period): void {
    if (getValues('endDate') === endOf(period)) setValue('endDate', endOf(chosen));
    onChange(chosen);
  }

  function checkEndDate(typed: string): ValidationResult<Day> | string {
    const checked = fieldRules.day(typed);
    const isNewlyPast = 'value' in checked && typed < today && typed !== initial.endDate;
    return isNewlyPast ? t('goals.endsInPast') : checked;
  }

  return (
    <>
      <FormField {...frame}>
        <ChipRow
          wrap
          label={frame.label}
          choices={GOAL_PERIODS.map((value) => ({ value, label: t(`goals.periods.${value}`) }))}
          value={period}
          onChange={choosePeriod}
        />
      </FormField>
      <DateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t('goals.endDate')}
        hint={t('goals.endDateHint')}
        rule={checkEndDate}
      />
    </>
  );
}
