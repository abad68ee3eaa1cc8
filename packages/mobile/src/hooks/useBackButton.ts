// Consumes Android's back button while the calling screen is focused.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** Without `onBack` the press goes to the listener registered before. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const { subscribeToBackButton } = useServices();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    return subscribeToBackButton(() => {
      handleBack();
      return true;
    });
  }, [isEnabled, subscribeToBackButton]);
}
