import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AdventureScreen } from '@/app/adventure-screen';
import { HomeScreen } from '@/app/home-screen';
import { OnboardingScreen } from '@/app/onboarding-screen';
import { ParentScreen } from '@/app/parent-screen';
import { RewardScreen } from '@/app/reward-screen';
import type { RootStackParams } from '@/app/routes';
import { StickerBookScreen } from '@/app/sticker-book-screen';
import { StoryPickerScreen } from '@/app/story-picker-screen';
import { THEME } from '@/constants/theme';
import { useDatabaseSnapshot } from '@/contexts/database-context';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: THEME.color.paper },
};

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const hasProfile = useDatabaseSnapshot().profiles.length > 0;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (
      !hasProfile &&
      navigationRef.isReady() &&
      navigationRef.getCurrentRoute()?.name !== 'Onboarding'
    ) {
      navigationRef.resetRoot({ routes: [{ name: 'Onboarding' }] });
    }
  }, [hasProfile, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={hasProfile ? 'Home' : 'Onboarding'}
        screenOptions={{ headerShown: false, gestureEnabled: false, animation: 'fade' }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Adventure" component={AdventureScreen} />
        <Stack.Screen name="Reward" component={RewardScreen} />
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="StoryPicker" component={StoryPickerScreen} />
          <Stack.Screen name="StickerBook" component={StickerBookScreen} />
          <Stack.Screen name="Parent" component={ParentScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
