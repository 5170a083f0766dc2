import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { askToConfirm, dismissConfirmation } from '../../store/confirmationStore';
import { PillButton } from './PillButton';

interface Props {
  label: string;
  question: string;
  /** What the deletion takes, and what stays. */
  consequence: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ label, question, consequence, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const deletion = useAction(onDelete, { asToast: true });
  // The other parent may delete it first.
  useEffect(() => dismissConfirmation, []);

  async function confirmAndDelete(): Promise<void> {
    const asked = {
      title: question,
      body: consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await askToConfirm(asked)) await deletion.run();
  }

  return (
    <PillButton
      variant="plainDanger"
      icon="trash-outline"
      label={label}
      isBusy={deletion.isBusy}
      onPress={confirmAndDelete}
    />
  );
}
