import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { LegalScreen } from '@/app/parent/legal-screen';
import { ParentTabs } from '@/app/parent/parent-tabs';
import { PaywallScreen } from '@/app/parent/paywall-screen';
import { ProfileEditorScreen } from '@/app/parent/profile-editor-screen';
import type { ParentDestination, ParentStackParams } from '@/app/routes';

const Stack = createNativeStackNavigator<ParentStackParams>();

type Props = { destination: ParentDestination };

export function ParentNavigator({ destination }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={destination === 'paywall' ? 'Paywall' : 'Tabs'}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen
        name="Tabs"
        component={ParentTabs}
        initialParams={{ screen: destination === 'profiles' ? 'Profiles' : 'Dashboard' }}
      />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
