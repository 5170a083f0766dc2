import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel } from '../cards/Panel';
import { AppText } from '../text/AppText';
import { CheckboxRow } from './CheckboxRow';
import { FormField } from './FormField';
import { useInputStyles } from './inputStyles';
import { useField, type FieldProps } from './useField';

/** The separate, unticked consent that a parent's first note needs. While shown, it must be ticked. */
export function ConsentField<Values extends FieldValues>(
  field: Pick<FieldProps<Values, boolean>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const { value, onChange, frame } = useField<Values, boolean>({
    ...field,
    label: t('consent.title'),
    rule: (isTicked) => (isTicked ? null : t('consent.needed')),
  });
  return (
    <Panel style={frame.problem !== undefined && styles.refused}>
      <FormField {...frame}>
        <AppText variant="small" tone="muted">
          {t('consent.body')}
        </AppText>
        <CheckboxRow label={t('consent.agree')} value={value} onChange={onChange} />
      </FormField>
    </Panel>
  );
}
