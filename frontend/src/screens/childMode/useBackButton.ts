import { useEffect, useEffectEvent } from 'react';
import { interceptBackButton } from '../../services/device/backHandler';

export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => interceptBackButton(() => goBack()), []);
}
