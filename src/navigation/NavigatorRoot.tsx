import { ToastHost } from '../components/common/ToastHost';
import { RootNavigator } from './RootNavigator';

/** The toast host is here and not in App.tsx, because the patient's first download omits it. */
export function NavigatorRoot() {
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
