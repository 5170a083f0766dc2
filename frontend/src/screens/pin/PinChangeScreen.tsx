import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { showToast } from '../../store/toastStore';
import { NewPin } from './components/NewPin';
import { PinCheck, useHasPin } from './components/PinCheck';

export function PinChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [needsOldPin, setNeedsOldPin] = useState(useHasPin());

  function finish(): void {
    showToast(t('pin.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page title={t('pin.title')}>
      {needsOldPin ? (
        <PinCheck onRight={() => setNeedsOldPin(false)} onReset={finish} />
      ) : (
        <NewPin onSaved={finish} />
      )}
    </Page>
  );
}
