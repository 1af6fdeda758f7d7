import { Tabs } from 'expo-router/js-tabs';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/common';

const tabIcons = {
  index: House,
  earnings: CalendarDays,
  transactions: ArrowDownUp,
  rewards: Gift,
  settings: Settings,
};

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={tabIcons} />}
    >
      <Tabs.Screen name="index" options={{ title: t('navigation.home') }} />
      <Tabs.Screen name="earnings" options={{ title: t('navigation.earnings') }} />
      <Tabs.Screen name="transactions" options={{ title: t('navigation.transactions') }} />
      <Tabs.Screen name="rewards" options={{ title: t('navigation.rewards') }} />
      <Tabs.Screen name="settings" options={{ title: t('navigation.settings') }} />
    </Tabs>
  );
}
