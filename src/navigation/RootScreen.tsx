export { NavigatorRoot as RootScreen } from './NavigatorRoot';
