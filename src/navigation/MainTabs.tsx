import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '../components/common/TabBar';
import type { TabRoutes } from '../hooks/navigation/routes';
import { useMemberSession } from '../hooks/useSession';
import { useLayoutSize } from '../theme';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { filterByAudience, getAudience, TAB_SCREENS, type Audience } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Without this, a browser keeps the controls of a hidden tab in the keyboard's focus order. */
function TabScene({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <View style={isSelected ? styles.visible : styles.hidden}>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </View>
  );
}

interface TabNavigatorProps {
  audience: Audience;
  isAdminOnly: boolean;
}

const TabNavigator = memo(function TabNavigator({ audience, isAdminOnly }: TabNavigatorProps) {
  const screens = filterByAudience(TAB_SCREENS, audience);
  const names = screens.map(({ name }) => name);
  const isRail = useLayoutSize() === 'desktop';
  return (
    <Tabs.Navigator
      initialRouteName={isAdminOnly ? 'AdminHome' : undefined}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) =>
        names.length > 1 && (
          <TabBar
            names={names}
            selectedName={names[state.index]}
            onSelect={(name) => navigation.navigate(name)}
            isRail={isRail}
          />
        )
      }
    >
      {screens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
});

export function MainTabs() {
  const session = useMemberSession();
  // Such as the creator of a new hospital, who has no calls to see and needs the set-up guide.
  const isAdminOnly =
    session.status === 'staff' && session.staff.isAdmin && session.staff.departmentIds.length === 0;
  return <TabNavigator audience={getAudience(session)} isAdminOnly={isAdminOnly} />;
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
