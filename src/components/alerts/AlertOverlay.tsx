import { AppModal } from '../common/AppModal';
import type { AlertOverlayProps } from './AlertOverlay.types';

/** Android's back button and the Escape key must not silence a call by accident. */
function ignoreCloseRequest(): void {}

/** A Modal that mounts later is drawn above those already open. */
export function AlertOverlay({ accessibilityLabel, children }: AlertOverlayProps) {
  return (
    <AppModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={ignoreCloseRequest}
    >
      {children}
    </AppModal>
  );
}
