import {
  fieldRules,
  GOAL_PERIODS,
  suggestedEndDate,
  UNKNOWN,
  type ValidationResult,
  type Day,
} from '@aile-panosu/core';
import { useRef, type ReactElement } from 'react';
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
  isNew: boolean;
}

/** The period suggests an end date, but never over one that a parent has chosen or saved. */
export function GoalDateFields({ form, initial, isNew }: Props): ReactElement {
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
  const suggested = useRef(isNew ? initial.endDate : null);

  function choosePeriod(chosen: Period): void {
    if (chosen !== UNKNOWN && getValues('endDate') === suggested.current) {
      suggested.current = suggestedEndDate(chosen, today);
      setValue('endDate', suggested.current);
    }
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
