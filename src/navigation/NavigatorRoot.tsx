import { ToastHost } from '../components/common/ToastHost';
import { RootNavigator } from './RootNavigator';

export function NavigatorRoot() {
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
