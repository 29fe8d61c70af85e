import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { ParentNavigator } from '@/app/parent/parent-navigator';
import type { RootScreenProps } from '@/app/routes';
import { ParentGate } from '@/components/gate/parent-gate';
import { GateContext } from '@/contexts/gate-context';
import { useServices } from '@/contexts/services-context';
import { useGateSession } from '@/hooks/use-gate-session';

/** Shows the gate until it is answered, then the route's destination. */
export function ParentScreen({ navigation, route }: RootScreenProps<'Parent'>): ReactElement {
  const { destination } = route.params;
  const { system } = useServices();
  const { status, setStatus, runWithGateOpen } = useGateSession();
  const [isLeaving, setIsLeaving] = useState(false);
  const isCovered = status !== 'open';

  // Leaves one render after the parent area has unmounted; a hidden form would block the exit.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  // Otherwise Android's back button would navigate inside the hidden parent area.
  useEffect(() => {
    if (status !== 'suspended') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsLeaving(true);
      return true;
    });
    return () => subscription.remove();
  }, [status]);

  function handlePass(): void {
    if (destination === 'systemSettings') {
      void system.openSettings();
      setIsLeaving(true);
    } else {
      setStatus('open');
    }
  }

  return (
    <View style={styles.fill}>
      {status !== 'closed' && !isLeaving && (
        <View
          aria-hidden={isCovered}
          collapsable={false}
          style={[styles.fill, isCovered && styles.hidden]}
        >
          <GateContext value={{ runWithGateOpen }}>
            <ParentNavigator destination={destination} />
          </GateContext>
        </View>
      )}
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <ParentGate onPass={handlePass} onBack={() => setIsLeaving(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would detach the nested stack's native views on iOS.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
