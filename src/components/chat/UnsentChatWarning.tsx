import { useUnsentChatWarning } from '../../hooks/chat/useUnsentChatWarning';
import { Banner } from '../common/Banner';

/** For a form whose action ends the device's sign-in. */
export function UnsentChatWarning() {
  const warning = useUnsentChatWarning();
  return warning && <Banner tone="warning" message={warning} />;
}
