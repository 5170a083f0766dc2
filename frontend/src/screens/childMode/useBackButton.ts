import { useEffect, useEffectEvent } from 'react';
import { holdBackButton } from '../../services/device/waysOut';

export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => holdBackButton(() => goBack()), []);
}
