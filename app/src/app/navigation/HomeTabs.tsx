import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useIsWide } from '../../shared/components';
import { ScreenHost } from './ScreenHost';
import { screenNamed } from './screens';
import { TabBar } from './TabBar';
import type { Tab } from './tabs';

const Tabs = createBottomTabNavigator();

export function HomeTabs({ tabs }: { tabs: Tab[] }) {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={bar => !wide && <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ screen }) => (
        <Tabs.Screen
          key={screen}
          name={screen}
          component={ScreenHost}
          options={{ title: screenNamed(screen)?.title }}
        />
      ))}
    </Tabs.Navigator>
  );
}
