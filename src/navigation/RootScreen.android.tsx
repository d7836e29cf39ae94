import { AppRegistry, AppState } from 'react-native';
import { scheduleUncover } from '../services/lockScreen/lockScreenStore';
import { LockScreenRoot } from './LockScreenRoot';

// src/plugins/withLockScreenActivity.ts adds the activity that renders this component.
AppRegistry.registerComponent('lockScreen', () => LockScreenRoot);
AppState.addEventListener('change', scheduleUncover);

export { NavigatorRoot as RootScreen } from './NavigatorRoot';
