import { CommonActions } from '@react-navigation/native';
import type { TabName } from '../../hooks/navigation/routes';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { AdminSectionName } from './adminSections';

export function useSectionNavigation() {
  const navigation = useAppNavigation();
  // On the home tab, `navigation` belongs to the tab navigator, and the sections to its parent.
  const stackNavigation = navigation.getParent() ?? navigation;
  return {
    openSection: (name: AdminSectionName) => navigation.dispatch(CommonActions.navigate(name)),
    openTab: (screen: TabName) => navigation.popTo('Main', { screen }),
    /** Replaces every screen above the tabs, so that visited sections do not stay mounted. */
    switchSection: (name: AdminSectionName) =>
      stackNavigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name }],
        }),
      ),
  };
}
