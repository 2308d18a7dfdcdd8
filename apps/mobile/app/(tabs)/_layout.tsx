import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { space, typeScale, usePalette } from '@/theme';

const TABS = [
  { name: 'library', title: 'Library', icon: 'library' },
  { name: 'daily', title: 'Daily', icon: 'today' },
  { name: 'collection', title: 'Collection', icon: 'albums' },
  { name: 'favourites', title: 'Favourites', icon: 'heart' },
] as const;

const BAR_HEIGHT = 58;

export default function TabsLayout() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primaryStrong,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        // The negative margin gives the longest name room on a narrow phone.
        tabBarLabelStyle: { ...typeScale.caption, fontWeight: '600', marginHorizontal: -space.xs },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                colour={focused ? 'primaryStrong' : 'secondaryText'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
