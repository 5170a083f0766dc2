import { fieldRules, normalizeLine, parseWholeNumber, type ChildIdentity } from '@aile-panosu/core';
import { memo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/feedback/Sheet';
import { TextField } from '../../../components/fields/TextField';
import { AppText } from '../../../components/text/AppText';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { giveBonus } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';
import { TodayBonuses } from './TodayBonuses';

const USUAL_POINTS = [1, 5, 10, 20];

interface Props {
  child: ChildIdentity;
  /** Where the card leaves out today's, the sheet has them. */
  listsToday: boolean;
}

function BonusSheet({ child, listsToday, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const draftId = useDraftIds();
  const { control, setValue, submit } = useSubmitForm({ points: '5', reason: '' }, (typed) => {
    const points = parseWholeNumber(typed.points);
    const bonus = { id: draftId(), childId: child.id, points, reason: normalizeLine(typed.reason) };
    if (giveBonus(bonus)) showToast(t('bonus.given', { name: child.name, points }), 'praise');
    onClose();
  });

  return (
    <Sheet title={t('bonus.name')} onClose={onClose}>
      <AppText tone="muted">{t('bonus.intro', { name: child.name })}</AppText>
      {listsToday && <TodayBonuses childId={child.id} />}
      <ChipRow
        wrap
        label={t('bonus.usual')}
        choices={USUAL_POINTS.map((value) => ({ value, label: `+${value}` }))}
        value={parseWholeNumber(useWatch({ control, name: 'points' }))}
        onChange={(points) => setValue('points', String(points), { shouldValidate: true })}
      />
      <TextField
        control={control}
        name="points"
        label={t('taskEditor.points')}
        rule={(typed) => fieldRules.bonusPoints(parseWholeNumber(typed))}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="reason"
        label={t('bonus.reason')}
        placeholder={t('bonus.reasonExample')}
        rule={fieldRules.reason}
      />
      <ActionButton icon="star" label={t('bonus.give')} action={submit} />
    </Sheet>
  );
}

export const BonusButton = memo(function BonusButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PillButton
        size="tight"
        variant="plain"
        label={t('bonus.name')}
        about={props.child.name}
        onPress={() => setOpen(true)}
      />
      {isOpen && <BonusSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
});
