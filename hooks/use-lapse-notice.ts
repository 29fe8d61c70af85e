import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootStackParams } from '@/app/routes';
import { useEntitlement } from '@/contexts/entitlement-context';

/**
 * Leads through the gate to the Paywall once per lapse. It acts only while the calling screen is
 * focused, so a running round is never interrupted.
 */
export function useLapseNotice(): void {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const isFocused = useIsFocused();
  const { isLapseNoticeDue, checkEntitlementIfExpired, dismissLapseNotice } = useEntitlement();

  const handleFocus = useEffectEvent(checkEntitlementIfExpired);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  const offerPaywall = useEffectEvent(() => {
    dismissLapseNotice();
    navigation.navigate('Parent', { destination: 'paywall' });
  });
  useEffect(() => {
    if (isFocused && isLapseNoticeDue) offerPaywall();
  }, [isFocused, isLapseNoticeDue]);
}
