import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DashboardScreen } from '@/app/parent/dashboard-screen';
import { ProfilesScreen } from '@/app/parent/profiles-screen';
import { SettingsScreen } from '@/app/parent/settings-screen';
import type { ParentTabParams } from '@/app/routes';
import { StorageProblemNotice } from '@/components/parent/storage-problem-notice';
import { getFontStyle } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS = { dashboard: 'bar-chart', profiles: 'people', settings: 'settings' } as const;

const Tabs = createBottomTabNavigator<ParentTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <StorageProblemNotice />
      <BottomTabBar {...props} />
    </>
  );
}

export function ParentTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function getTabOptions(tab: keyof typeof TAB_ICONS): BottomTabNavigationOptions {
    const title = t(`parent.tabs.${tab}`);
    return {
      title,
      tabBarButtonTestID: `tab-${tab}`,
      tabBarLabelStyle: [styles.label, getFontStyle('semiBold', title)],
      tabBarIcon: ({ focused, color }) => (
        <Icon
          name={focused ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
          size={26}
          color={color}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      // Going back from any tab leaves the parent area.
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: THEME.color.link,
        tabBarInactiveTintColor: THEME.color.mutedText,
        tabBarLabelPosition: 'below-icon',
        // As in the system's tab bar: iOS enlarges a label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={getTabOptions('dashboard')}
      />
      <Tabs.Screen name="Profiles" component={ProfilesScreen} options={getTabOptions('profiles')} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={getTabOptions('settings')} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: 2,
    borderTopWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    backgroundColor: THEME.color.white,
  },
  label: { fontSize: 13, lineHeight: 17, fontWeight: 'normal' },
});
