import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { useAction } from '../../../hooks/useAction';
import { savePin } from '../../../services/pin';
import { PinPad } from './PinPad';

/** Takes a PIN twice and saves it. */
export function NewPin({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);
  const saving = useAction((pin: string) => savePin(pin).then(onSaved));
  const [confirmed, setConfirmed] = useState<string | null>(null);

  function take(pin: string): void {
    const differs = first !== null && pin !== first;
    setDiffered(differs);
    setFirst(differs ? null : pin);
    setConfirmed(pin === first ? pin : null);
    if (pin === first) void saving.run(pin);
  }

  const failure = confirmed === null ? null : saving.failure;
  return (
    <PinPad
      title={t(first === null ? 'pin.choose' : 'pin.repeat')}
      hint={t(saving.isBusy ? 'pin.saving' : 'pin.chooseHint')}
      problem={differed ? t('pin.differs') : failure}
      disabled={saving.isBusy}
      onComplete={take}
    >
      {confirmed !== null && failure !== null && (
        <PillButton
          variant="soft"
          label={t('common.retry')}
          onPress={() => saving.run(confirmed)}
        />
      )}
    </PinPad>
  );
}
