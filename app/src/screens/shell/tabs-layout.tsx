import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { TEXT_STYLES } from '../../ui/text';
import { useColors } from '../../ui/theme';

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', icon: 'pin' },
  { name: 'sessions', icon: 'calendar' },
  { name: 'explore', icon: 'compass' },
  { name: 'gear', icon: 'tag' },
  { name: 'profile', icon: 'rider' },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: TEXT_STYLES.label.fontFamily,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom,
          backgroundColor: colors.card,
          borderColor: colors.line,
        },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} tone={focused ? 'action' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
