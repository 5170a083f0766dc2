import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { pinWaitSeconds, tryPin } from '../../../services/pin';
import { useAccountStore } from '../../../store/accountStore';
import { PinPad } from './PinPad';
import { PinReset } from './PinReset';

export const useHasPin = (): boolean =>
  useAccountStore(({ parent }) => Boolean(parent?.childModePinHash));

interface Props {
  onRight: () => void;
  /** The parent gave the password and has saved a new PIN. */
  onReset: () => void;
}

export function PinCheck({ onRight, onReset }: Props): ReactElement {
  const { t } = useTranslation();
  // A phone can lose its keychain, and the password is then the only way on.
  const [isForgotten, setForgotten] = useState(!useHasPin());
  const [wasWrong, setWrong] = useState(false);
  const [seconds, setSeconds] = useState(pinWaitSeconds);

  useEffect(() => {
    const timer = setInterval(() => setSeconds(pinWaitSeconds()), 1000);
    return () => clearInterval(timer);
  }, []);

  function check(pin: string): void {
    if (tryPin(pin)) return onRight();
    setWrong(true);
    setSeconds(pinWaitSeconds());
  }

  function problem(): string | null {
    if (seconds > 60) return t('pin.waitMinutes', { minutes: Math.ceil(seconds / 60) });
    if (seconds > 0) return t('pin.waitSeconds', { seconds });
    return wasWrong ? t('pin.wrong') : null;
  }

  if (isForgotten) return <PinReset onSaved={onReset} />;
  return (
    <PinPad
      title={t('pin.ask')}
      hint={t('pin.askHint')}
      problem={problem()}
      disabled={seconds > 0}
      onComplete={check}
    >
      <PillButton variant="plain" label={t('pin.forgot')} onPress={() => setForgotten(true)} />
    </PinPad>
  );
}
