import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Handshake from 'lucide-react-native/icons/handshake';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { StartTabRedirect } from '@/features/auth';
import { useDueTodayCount } from '@/features/testing';
import { TabBar, type TabBarItem } from '@/shared/components';

function MemberTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const dueTodayCount = useDueTodayCount();

  function createTab(routeName: string, label: string, icon: LucideIcon): TabBarItem {
    return {
      label,
      icon,
      isSelected: state.routes[state.index]?.name === routeName,
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <TabBar
      leftTabs={[
        createTab('index', t('tabs.discovery'), Compass),
        createTab('handshakes', t('tabs.handshakes'), Handshake),
      ]}
      centerTab={createTab('testing', t('tabs.testing'), Play)}
      rightTabs={[
        createTab('my-app', t('tabs.myApp'), LayoutGrid),
        createTab('profile', t('tabs.profile'), User),
      ]}
      dueTodayCount={dueTodayCount}
    />
  );
}

export default function TabsLayout() {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <MemberTabBar {...props} />}
      />
      <StartTabRedirect />
    </>
  );
}
