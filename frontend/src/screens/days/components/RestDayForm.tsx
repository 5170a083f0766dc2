import { fieldRules, type Absence, type Day } from '@aile-panosu/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { childChoiceOf } from '../../../components/buttons/ChildChips';
import { Panel } from '../../../components/cards/Panel';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { MultiSelectField } from '../../../components/fields/MultiSelectField';
import { useRoster } from '../../../hooks/data';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { confirmBreak } from '../../../services/likelySlips';
import { addRestDays } from '../../../services/restDays';

interface Props {
  suggested: Absence;
  onSaved: () => void;
}

/** Until the parent chooses a last day, it keeps up with the first. */
function useFollowingEnd(form: UseFormReturn<Absence>, day: Day): void {
  const { control, getValues, getFieldState, setValue, trigger } = form;
  const from = useWatch({ control, name: 'from' });
  const suggested = useRef(day);
  useEffect(() => {
    if ('value' in fieldRules.day(from) && getValues('to') === suggested.current) {
      suggested.current = from > day ? from : day;
      setValue('to', suggested.current);
    }
    if (getFieldState('to').invalid) void trigger('to');
  }, [from, day, getValues, getFieldState, setValue, trigger]);
}

export function RestDayForm({ suggested, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  // The choice stays when a sibling is deleted, since the child who is left may not be in it.
  const [hadSiblings] = useState(children.length > 1);
  const idFor = useDraftIds();
  const form = useSubmitForm(suggested, async (values) => {
    if (!(await confirmBreak(values))) return;
    await addRestDays(values, idFor);
    onSaved();
  });
  useFollowingEnd(form, suggested.to);
  const { control, submit } = form;

  return (
    <Panel gap="lg">
      {(hadSiblings || children.length > 1) && (
        <MultiSelectField
          control={control}
          name="childIds"
          label={t('rest.who')}
          choices={children.map(childChoiceOf)}
        />
      )}
      <DateTimeField
        control={control}
        name="from"
        mode="date"
        label={t('rest.from')}
        rule={fieldRules.day}
      />
      <DateTimeField
        control={control}
        name="to"
        mode="date"
        label={t('rest.to')}
        rule={(to, { from }) => (to && to < from ? t('rest.endsEarly') : fieldRules.day(to))}
      />
      <ActionButton icon="leaf" label={t('rest.add')} action={submit} />
    </Panel>
  );
}
