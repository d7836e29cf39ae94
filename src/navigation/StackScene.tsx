import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TabBar } from '../components/common/TabBar';
import type { TabName } from '../hooks/navigation/routes';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { sessionStore } from '../services/session/sessionStore';
import { useLayoutSize } from '../theme';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { filterByAudience, getAudience, STACK_SCREENS, TAB_SCREENS } from './screens';

function Rail({ names, isManagement }: { names: TabName[]; isManagement: boolean }) {
  const navigation = useAppNavigation();
  const coveredTabName = useNavigationState(({ routes }) => {
    const tabState = routes[0]?.state;
    return tabState?.routes[tabState.index ?? 0]?.name;
  });
  return (
    <TabBar
      isRail
      names={names}
      selectedName={isManagement ? 'AdminHome' : names.find((name) => name === coveredTabName)}
      onSelect={(screen) => navigation.popTo('Main', { screen })}
    />
  );
}

/** On a computer, the tabs stay beside every staff screen that is opened above them. */
export function StackScene({ children }: { children: ReactNode }) {
  const route = useRoute();
  const audience = useStore(sessionStore, ({ session }) => getAudience(session));
  const isStaff = audience !== 'signedOut' && audience !== 'sharedPost';
  const isDesktop = useLayoutSize() === 'desktop';
  const screen = STACK_SCREENS.find(({ name }) => name === route.name);
  const isStaffScreen = screen !== undefined && !screen.audiences.includes('signedOut');
  return (
    <View style={styles.row}>
      {isDesktop && isStaffScreen && isStaff && (
        <Rail
          names={filterByAudience(TAB_SCREENS, audience).map(({ name }) => name)}
          isManagement={!screen.audiences.includes('staff')}
        />
      )}
      <View style={styles.fill}>
        <ScreenFocusProvider>{children}</ScreenFocusProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
