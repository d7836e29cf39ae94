import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemberSession } from '../hooks/useSession';
import { useLayoutSize } from '../theme';
import { filterBySession, TAB_SCREENS, type TabRoutes } from './screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const screens = filterBySession(TAB_SCREENS, useMemberSession());
  const isRail = useLayoutSize() === 'desktop';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => screens.length > 1 && <TabBar {...props} isRail={isRail} />}
    >
      {screens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
