import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { isModuleEnabled, MODULES } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';

import { FloatingTabBar } from './FloatingTabBar';
import { LanguageBoundary } from './LanguageBoundary';

const TAB_MODULES = MODULES.filter(({ hasTab }) => hasTab);

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

function renderTabScreen({ children }) {
  return <LanguageBoundary>{children}</LanguageBoundary>;
}

export function TabsLayout() {
  const { t } = useTranslation();
  const tenant = useTenant();
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={renderTabScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" options={{ title: t('modules.home'), icon: 'home' }} />
      {TAB_MODULES.map(({ key, icon }) => (
        <Tabs.Protected key={key} guard={isModuleEnabled(tenant, key)}>
          <Tabs.Screen name={key} options={{ title: t(`modules.${key}`), icon }} />
        </Tabs.Protected>
      ))}
      <Tabs.Screen name="profile" options={{ title: t('modules.profile'), icon: 'user' }} />
    </Tabs>
  );
}
