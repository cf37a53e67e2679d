import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** A sheet or dialog is drawn above the navigator, so it would otherwise stay over the next screen. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(() => onClose());
  useEffect(() => navigation?.addListener('blur', handleBlur), [navigation]);
}
