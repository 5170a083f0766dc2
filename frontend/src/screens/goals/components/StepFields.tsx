import { fieldRules, normalizeLine, type ValidationResult, type GoalStep } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { TextField } from '../../../components/fields/TextField';
import { Section } from '../../../components/layout/Section';
import { AppText } from '../../../components/text/AppText';
import { blankStep, type GoalValues } from '../goalForm';

interface Props {
  control: Control<GoalValues>;
  storedSteps: readonly GoalStep[];
}

/** A new row that stays blank is left out. A stored step goes only by its button. */
const titleOrBlank = (typed: string): ValidationResult<string> | null =>
  normalizeLine(typed) === '' ? null : fieldRules.title(typed);

export function StepFields({ control, storedSteps }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <Section title={t('goals.steps')}>
      <AppText variant="small" tone="muted">
        {t('goals.stepsHint')}
      </AppText>
      {fields.map(({ id: key, stepId }, index) => {
        const label = t('goals.step', { n: index + 1 });
        return (
          <TextField
            key={key}
            control={control}
            name={`steps.${index}.title`}
            label={label}
            rule={storedSteps.some(({ id }) => id === stepId) ? fieldRules.title : titleOrBlank}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`${t('rest.remove')}: ${label}`}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      <PillButton
        variant="soft"
        size="compact"
        icon="add"
        label={t('goals.addStep')}
        onPress={() => append(blankStep())}
      />
    </Section>
  );
}
