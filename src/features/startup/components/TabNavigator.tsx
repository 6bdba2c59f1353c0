import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/runtime/useSetting';

import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isOnboarded = useSetting('isOnboarded');
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('navigation.today') }} />
      <Tabs.Screen name="collection" options={{ title: t('navigation.collection') }} />
      <Tabs.Screen name="discover" options={{ title: t('navigation.discover') }} />
      <Tabs.Screen name="wishlists" options={{ title: t('navigation.wishlists') }} />
    </Tabs>
  );
}
