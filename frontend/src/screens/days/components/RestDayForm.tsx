import { fieldRules, type Day } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { childChoiceOf } from '../../../components/buttons/ChildChips';
import { Panel } from '../../../components/cards/Panel';
import { MomentField } from '../../../components/fields/MomentField';
import { SeveralField } from '../../../components/fields/SeveralField';
import { useRoster } from '../../../hooks/data';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { addRestDays } from '../../../services/restDays';
import { showNotice } from '../../../store/noticeStore';

interface Props {
  day: Day;
  onSaved: () => void;
}

export function RestDayForm({ day, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const idFor = useDraftIds();
  const initial = { childIds: children.map(({ id }) => id), from: day, to: day };
  const { control, submit } = useSubmitForm(initial, async ({ childIds, ...days }) => {
    await Promise.all(childIds.map((childId) => addRestDays(idFor(childId), childId, days)));
    showNotice(t('entry.restDay'));
    onSaved();
  });

  return (
    <Panel gap="lg">
      {children.length > 1 && (
        <SeveralField
          control={control}
          name="childIds"
          label={t('rest.who')}
          choices={children.map(childChoiceOf)}
        />
      )}
      <MomentField
        control={control}
        name="from"
        mode="date"
        label={t('rest.from')}
        rule={fieldRules.day}
      />
      <MomentField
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
